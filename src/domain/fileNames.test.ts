import fc from "fast-check";

import { getExtension, toSafeFileName } from "./fileNames";

test.each([
  ["Lease.PDF", "pdf"],
  ["archive.tar.gz", "gz"],
  ["README", null],
  ["notes./../x", null],
])("getExtension(%p) is %p", (fileName, expectedExtension) => {
  expect(getExtension(fileName)).toBe(expectedExtension);
});

test.each([
  ["给未来的信 #1 100% 🌱.pdf", "给未来的信 #1 100% 🌱.pdf"],
  ["Tax 2026/27.pdf", "Tax 2026_27.pdf"],
  ["../../journal.db", "_.._journal.db"],
  ["..", "Attachment"],
  [".pdf", "Attachment.pdf"],
  ["", "Attachment"],
])("toSafeFileName(%p) is %p", (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});

test("shortens a long name between characters and keeps its extension", () => {
  expect(toSafeFileName(`${"🌱".repeat(100)}.pdf`)).toBe(`${"🌱".repeat(62)}.pdf`);
});

test("converts any text to one visible path segment of at most 255 bytes", () => {
  const fileNames = fc.string({
    unit: fc.constantFrom(..."./\\ a信\0\n"),
    maxLength: 400,
    size: "max",
  });

  fc.assert(
    fc.property(fileNames, (fileName) => {
      const safeName = toSafeFileName(fileName);
      expect(safeName).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
