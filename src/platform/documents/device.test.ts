import { getDocumentAsync } from "expo-document-picker";
import { isAvailableAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deviceDocuments } from "./device";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const picker = getDocumentAsync as jest.Mock;

test.each(["pick", "pickInPlace"] as const)("%s returns null on cancellation", async (method) => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocuments[method](["*/*"])).toBeNull();
});

test.each([
  ["pick", "android", true],
  ["pick", "ios", false],
  ["pickInPlace", "android", false],
  ["pickInPlace", "ios", false],
] as const)("%s on %s passes copyToCacheDirectory %p", async (method, os, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, "OS", os);
  picker.mockResolvedValue({ canceled: true, assets: null });

  await deviceDocuments[method](["*/*"]);

  expect(picker).toHaveBeenLastCalledWith({ type: ["*/*"], copyToCacheDirectory });
});

test.each([
  ["content://downloads/document/7", false],
  ["file:///tmp/Inbox/Lease.pdf", true],
])("reports %s with isCopy %p", async (uri, isCopy) => {
  picker.mockResolvedValue({ assets: [{ uri, name: "Lease.pdf", size: 4 }] });

  expect(await deviceDocuments.pickInPlace(["*/*"])).toMatchObject({ uri, isCopy, sizeBytes: 4 });
});

test("accepts a provider's null name, size and type", async () => {
  picker.mockResolvedValue({
    assets: [{ uri: "content://cloud/document/7", name: null, size: null, mimeType: null }],
  });

  expect(await deviceDocuments.pickInPlace(["*/*"])).toMatchObject({
    name: "File",
    sizeBytes: null,
    mimeType: null,
  });
});

test("reports a document that the picker cannot read", async () => {
  picker.mockRejectedValue(new Error("Failed to read document details"));

  await expect(deviceDocuments.pick(["*/*"])).rejects.toMatchObject({
    code: "ATTACHMENT_UNREADABLE",
  });
});

test("reports a phone without a share sheet", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  await expect(deviceDocuments.share("file:///a.pdf", "application/pdf")).rejects.toMatchObject({
    code: "SHARING_UNAVAILABLE",
  });
});
