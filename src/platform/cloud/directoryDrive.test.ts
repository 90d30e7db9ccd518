import { createDriveTarget } from "@/services/cloud/driveTarget";

import { directoryDrive } from "./directoryDrive";
import {
  addDocument,
  CLOUD_TREE_URI,
  DEVICE_TREE_URI,
  Directory,
  documentTree,
  resetDocumentTree,
} from "../../../test/support/cloud/fakeStorageAccess";
import { describeTargetContract } from "../../../test/support/cloud/targetContract";
import { launchServices } from "../../../test/support/testDevice";

jest.mock("expo-file-system", () =>
  jest.requireActual("../../../test/support/cloud/fakeStorageAccess"),
);

beforeEach(resetDocumentTree);

describe.each([
  { provider: "the phone's storage", treeUri: DEVICE_TREE_URI, isOnDevice: true },
  { provider: "a provider with opaque ids", treeUri: CLOUD_TREE_URI, isOnDevice: false },
])("on $provider", ({ treeUri, isOnDevice }) => {
  describeTargetContract(async () => {
    const context = await launchServices();
    return {
      context,
      target: createDriveTarget(context, directoryDrive.openDirectory(treeUri)),
      addRemoteFile: (name, bytes) => addDocument(treeUri, name, bytes),
      listRemoteNames: () => [...documentTree.documents.values()].map(({ name }) => name),
    };
  });

  test(`connects with isOnDevice ${isOnDevice}`, async () => {
    Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(treeUri));

    expect(await directoryDrive.connect()).toEqual({ directoryUri: treeUri, isOnDevice });
  });
});

test("returns null when the picker is cancelled", async () => {
  const error = Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" });
  Directory.pickDirectoryAsync.mockRejectedValueOnce(error);

  expect(await directoryDrive.connect()).toBeNull();
});

test("reports a provider that grants no lasting permission", async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error("SecurityException"));

  await expect(directoryDrive.connect()).rejects.toMatchObject({ code: "DIRECTORY_FAILED" });
});

test("reports a revoked permission instead of an empty list", async () => {
  documentTree.isPermitted = false;

  await expect(directoryDrive.openDirectory(CLOUD_TREE_URI).list()).rejects.toMatchObject({
    code: "DIRECTORY_UNAVAILABLE",
  });
});

test("removes nothing when the order of the directory changes between queries", async () => {
  addDocument(CLOUD_TREE_URI, "old.zip", Buffer.from("a"));
  addDocument(CLOUD_TREE_URI, "taxes.pdf", Buffer.from("b"));
  const reversedFiles = new Directory(CLOUD_TREE_URI).list().reverse();
  jest.spyOn(Directory.prototype, "list").mockReturnValueOnce(reversedFiles);

  await expect(
    directoryDrive.openDirectory(CLOUD_TREE_URI).remove("old.zip"),
  ).rejects.toMatchObject({ code: "DIRECTORY_FAILED" });

  expect(documentTree.documents.size).toBe(2);
});
