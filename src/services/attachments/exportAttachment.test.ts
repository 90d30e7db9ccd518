import { saveAttachment, shareAttachment } from "./exportAttachment";
import { listFiles } from "../../../test/support/attachments";
import { createMediaFile } from "../../../test/support/builders";
import { launchServices } from "../../../test/support/testDevice";

const BYTES = new Uint8Array([9, 8, 7]);

test.each(["photo", "video"] as const)("saves type %s to the photo library", async (type) => {
  const context = await launchServices();

  await saveAttachment(context, await createMediaFile(context, { type }, BYTES));

  expect(context.media.libraryFiles).toEqual([BYTES]);
  expect(context.documents.sharedFiles).toEqual([]);
});

test.each(["audio", "file"] as const)("saves type %s through the share sheet", async (type) => {
  const context = await launchServices();

  await saveAttachment(context, await createMediaFile(context, { type }, BYTES));

  expect(context.documents.sharedFiles).toMatchObject([{ bytes: BYTES }]);
  expect(context.media.libraryFiles).toEqual([]);
});

test.each([
  ["租约 #2 100%.pdf", "租约 #2 100%.pdf"],
  ["../../Lease.pdf", "_.._Lease.pdf"],
])("shares a file named %p as %p", async (fileName, name) => {
  const context = await launchServices();
  const mimeType = "application/pdf";

  await shareAttachment(context, await createMediaFile(context, { fileName, mimeType }, BYTES));

  expect(context.documents.sharedFiles).toEqual([{ name, mimeType, bytes: BYTES }]);
});

test("removes the copy when the share sheet fails", async () => {
  const context = await launchServices();
  jest.spyOn(context.documents, "share").mockRejectedValue(new Error("No activity"));

  await expect(shareAttachment(context, await createMediaFile(context))).rejects.toThrow();
  expect(listFiles(context, "cache")).toEqual([]);
});

test.each([saveAttachment, shareAttachment])("%p refuses a missing file", async (exportFile) => {
  const context = await launchServices();
  const file = await createMediaFile(context);
  await context.fileSystem.remove(context.fileSystem.getDocumentUri(file.localUri));

  await expect(exportFile(context, file)).rejects.toMatchObject({ code: "ATTACHMENT_MISSING" });
});
