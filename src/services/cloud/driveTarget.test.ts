import { AppError } from "@/domain/errors";

import { createDriveTarget } from "./driveTarget";
import { createRandomArchive } from "../../../test/support/cloud/archives";
import { describeTargetContract } from "../../../test/support/cloud/targetContract";
import { launchServices } from "../../../test/support/testDevice";

async function createFixture() {
  const context = await launchServices();
  const { directory } = context.cloudDrive;
  return {
    context,
    directory,
    target: createDriveTarget(context, directory),
    addRemoteFile: (name: string, bytes: Buffer) => void directory.files.set(name, bytes),
    listRemoteNames: () => [...directory.files.keys()],
  };
}

afterEach(() => void jest.useRealTimers());

describeTargetContract(createFixture);

test("removes the partial file of a copy that failed", async () => {
  const { context, directory, target, listRemoteNames } = await createFixture();
  const archive = await createRandomArchive(context);
  jest.spyOn(directory, "upload").mockImplementation(async () => {
    directory.files.set(archive.name, archive.bytes.subarray(0, 10));
    throw new AppError("DIRECTORY_FAILED", "ENOSPC");
  });

  await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
    code: "DIRECTORY_FAILED",
  });

  expect(listRemoteNames()).toEqual([]);
});

test("reports a copy that the drive truncated without an error", async () => {
  const { context, directory, target } = await createFixture();
  const archive = await createRandomArchive(context);
  jest.spyOn(directory, "upload").mockImplementation(async () => {
    directory.files.set(archive.name, archive.bytes.subarray(0, 10));
  });
  jest.useFakeTimers();

  const result = target.put(archive.uri, archive.name).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ code: "UPLOAD_INCOMPLETE" });
});
