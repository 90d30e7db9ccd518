import { createDriveTarget } from "@/services/cloud/driveTarget";

import { iCloudDrive } from "./iCloudDrive";
import { createRandomArchive, downloadBytes } from "../../../test/support/cloud/archives";
import {
  CloudStorage,
  iCloudContainer,
  resetICloudContainer,
} from "../../../test/support/cloud/fakeCloudStorage";
import { describeTargetContract } from "../../../test/support/cloud/targetContract";
import { launchServices } from "../../../test/support/testDevice";

jest.mock("react-native-cloud-storage", () =>
  jest.requireActual("../../../test/support/cloud/fakeCloudStorage"),
);

const { localFiles, remoteFiles } = iCloudContainer;

async function createFixture() {
  const context = await launchServices();
  return {
    context,
    target: createDriveTarget(context, iCloudDrive.openDirectory(null)),
    addRemoteFile: (name: string, bytes: Buffer) => void localFiles.set(name, bytes),
    listRemoteNames: () => [...localFiles.keys()],
  };
}

/** Returns a fixture with one version that is in iCloud and not on this phone. */
async function createNewPhoneFixture() {
  const fixture = await createFixture();
  const archive = await createRandomArchive(fixture.context, { sizeBytes: 1_000 });
  remoteFiles.set(archive.name, archive.bytes);
  return { ...fixture, archive };
}

beforeEach(() => {
  resetICloudContainer();
  jest.useFakeTimers();
});

describeTargetContract(createFixture);

test("lists a version that is not downloaded, with its size", async () => {
  const { target, archive } = await createNewPhoneFixture();

  expect(await target.list()).toMatchObject([{ name: archive.name, sizeBytes: 1_000 }]);
});

test("syncs a version before reading it", async () => {
  const { context, target, archive } = await createNewPhoneFixture();

  const bytes = downloadBytes(context, target, archive);
  await jest.advanceTimersByTimeAsync(1_000);

  expect((await bytes).equals(archive.bytes)).toBe(true);
});

test("removes a version that is not downloaded", async () => {
  const { target, archive } = await createNewPhoneFixture();

  await target.remove(archive);

  expect(remoteFiles.size).toBe(0);
});

test.each([
  { isCancelled: true, elapsedMs: 1_000, code: "CANCELLED" },
  { isCancelled: false, elapsedMs: 3_600_000, code: "ICLOUD_NOT_DOWNLOADED" },
])("ends a stalled sync with $code", async ({ isCancelled, elapsedMs, code }) => {
  const { archive } = await createNewPhoneFixture();
  const controller = new AbortController();
  iCloudContainer.isSyncStalled = true;

  const result = iCloudDrive
    .openDirectory(null)
    .download(archive.name, archive.uri, controller.signal)
    .catch((error: unknown) => error);
  if (isCancelled) controller.abort();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(await result).toMatchObject({ code });
});

test("refuses to connect a signed-out account", async () => {
  iCloudContainer.isSignedIn = false;

  await expect(iCloudDrive.connect()).rejects.toMatchObject({ code: "ICLOUD_SIGNED_OUT" });
});

test("reports a signed-out account instead of an empty list", async () => {
  const { target } = await createFixture();
  iCloudContainer.isSignedIn = false;

  await expect(target.list()).rejects.toMatchObject({ code: "ICLOUD_SIGNED_OUT" });
});

test("reports a container that is turned off for the app", async () => {
  const { target } = await createFixture();
  jest.spyOn(CloudStorage, "exists").mockRejectedValueOnce(new Error("ERR_DIRECTORY_NOT_FOUND"));

  await expect(target.list()).rejects.toMatchObject({ code: "ICLOUD_FAILED" });
});
