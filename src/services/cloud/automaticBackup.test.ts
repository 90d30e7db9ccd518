import { AppError } from "@/domain/errors";

import { runAutomaticBackups } from "./automaticBackup";
import { connectCloudDrive, disconnectCloudDrive } from "./connectTarget";
import { getTargetState, updateTargetState } from "./targets";
import { createMediaFile, createSealedLetter } from "../../../test/support/builders";
import {
  backUpNow,
  createNewPhone,
  enableTarget,
  launchWithTarget,
  listDriveFiles,
} from "../../../test/support/cloud/connectedTargets";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { runExclusiveOperation } from "../backup/exclusiveOperation";

const UPLOAD_ERROR = new AppError("ICLOUD_FAILED", "uploadFile failed");

async function changeAndRun(context: TestContext): Promise<void> {
  await createSealedLetter(context);
  await runAutomaticBackups(context);
}

/** The row declares the size, so the rule is tested without writing 50 MB. */
async function addLargePhoto(context: TestContext): Promise<void> {
  const photo = await createMediaFile(context, { sizeBytes: 50_000_001 });
  await createSealedLetter(context, { attachments: [photo] });
}

describe("schedule", () => {
  test("backs up once per local day", async () => {
    const context = await launchWithTarget("icloud");
    await runAutomaticBackups(context);

    context.clock.setTime("2027-01-11T23:59:00");
    await changeAndRun(context);
    expect(listDriveFiles(context)).toHaveLength(1);

    context.clock.setTime("2027-01-12T00:00:00");
    await runAutomaticBackups(context);
    expect(listDriveFiles(context)).toHaveLength(2);
  });

  test("skips an unchanged journal", async () => {
    const context = await launchWithTarget("icloud");
    await runAutomaticBackups(context);

    context.clock.advanceDays(3);
    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toHaveLength(1);
  });

  test("treats a lastBackupAt in the future as due", async () => {
    const context = await launchWithTarget("icloud");
    await runAutomaticBackups(context);

    context.clock.setTime("2027-01-11T09:00:00");
    await changeAndRun(context);

    expect(listDriveFiles(context)).toHaveLength(2);
  });

  test("skips a target that is turned off", async () => {
    const context = await launchWithTarget("icloud");
    await disconnectCloudDrive(context);

    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toEqual([]);
  });

  test("uploads nothing before the encryption choice", async () => {
    const context = await launchServices();
    await connectCloudDrive(context);

    await changeAndRun(context);

    expect(listDriveFiles(context)).toEqual([]);
  });

  test("a fresh install never uploads an empty backup and never removes an earlier one", async () => {
    const oldPhone = await launchWithTarget("icloud");
    for (let count = 0; count < 5; count += 1) await backUpNow(oldPhone, "icloud");
    const earlierFiles = listDriveFiles(oldPhone);
    const context = await launchServices(createNewPhone(oldPhone));
    await enableTarget(context, "icloud");

    await runAutomaticBackups(context);
    await expect(backUpNow(context, "icloud")).rejects.toMatchObject({ code: "JOURNAL_EMPTY" });
    expect(listDriveFiles(context)).toEqual(earlierFiles);

    for (let day = 0; day < 7; day += 1) {
      context.clock.advanceDays(1);
      await changeAndRun(context);
    }
    // The new journal adds its newest 5 versions and its first of the year.
    expect(listDriveFiles(context)).toHaveLength(earlierFiles.length + 6);
    expect(listDriveFiles(context)).toEqual(expect.arrayContaining(earlierFiles));
  });
});

describe("failures", () => {
  test("stores the reason, and still backs up to the other target", async () => {
    const context = await launchWithTarget("icloud");
    await enableTarget(context, "webdav");
    context.cloudDrive.directory.failures.set("upload", UPLOAD_ERROR);

    await runAutomaticBackups(context);

    expect(await getTargetState(context, "icloud")).toMatchObject({
      lastStatus: "failed",
      lastError: "ICLOUD_FAILED",
      lastBackupAt: null,
    });
    expect(await getTargetState(context, "webdav")).toMatchObject({ lastStatus: "ok" });
  });

  test("tries once per launch", async () => {
    const context = await launchWithTarget("icloud");
    const upload = jest.spyOn(context.cloudDrive.directory, "upload");
    upload.mockRejectedValue(UPLOAD_ERROR);
    await runAutomaticBackups(context);
    await changeAndRun(context);
    expect(upload).toHaveBeenCalledTimes(1);

    const nextLaunch = await launchServices(context);
    await runAutomaticBackups(nextLaunch);
    await changeAndRun(nextLaunch);
    expect(upload).toHaveBeenCalledTimes(2);
  });

  test("tries again on the next day when the app stays open", async () => {
    const context = await launchWithTarget("icloud");
    jest.spyOn(context.cloudDrive.directory, "upload").mockRejectedValueOnce(UPLOAD_ERROR);
    await runAutomaticBackups(context);

    context.clock.advanceDays(1);
    await runAutomaticBackups(context);

    expect(await getTargetState(context, "icloud")).toMatchObject({
      lastStatus: "ok",
      lastError: null,
    });
  });

  test("records no failure while another operation is running", async () => {
    const context = await launchWithTarget("icloud");

    await runExclusiveOperation(context, () => runAutomaticBackups(context));

    expect(await getTargetState(context, "icloud")).toMatchObject({ lastStatus: "never" });
  });

  test("neither records nor repeats a backup that the user cancels", async () => {
    const context = await launchWithTarget("icloud");

    await runAutomaticBackups(context, (progress) => progress?.cancel?.());
    await changeAndRun(context);

    expect(listDriveFiles(context)).toEqual([]);
    expect(await getTargetState(context, "icloud")).toMatchObject({ lastStatus: "never" });
  });

  test("uploads nothing when the target is turned off during the backup", async () => {
    const context = await launchWithTarget("icloud");
    let disconnection: Promise<void> | undefined;

    await runAutomaticBackups(context, (progress) => {
      if (progress?.step === "archiving") disconnection ??= disconnectCloudDrive(context);
    });
    await disconnection;

    expect(listDriveFiles(context)).toEqual([]);
  });
});

describe("on mobile data", () => {
  async function launchOnCellular(): Promise<TestContext> {
    const context = await launchWithTarget("icloud");
    context.network.setConnectionType("cellular");
    return context;
  }

  test("backs up a small journal", async () => {
    const context = await launchOnCellular();

    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toHaveLength(1);
  });

  test("waits for Wi-Fi with over 50 MB of media", async () => {
    const context = await launchOnCellular();
    await addLargePhoto(context);

    await runAutomaticBackups(context);
    expect(await getTargetState(context, "icloud")).toMatchObject({
      isWaitingForWifi: true,
      lastStatus: "never",
    });

    context.network.setConnectionType("other");
    await runAutomaticBackups(context);
    expect(await getTargetState(context, "icloud")).toMatchObject({
      isWaitingForWifi: false,
      lastStatus: "ok",
    });
  });

  test("waits when only the finished archive is over 50 MB", async () => {
    const context = await launchOnCellular();
    const { getFileSize } = context.fileSystem;
    jest
      .spyOn(context.fileSystem, "getFileSize")
      .mockImplementation(async (uri) => (uri.endsWith(".zip") ? 50_000_001 : getFileSize(uri)));

    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toEqual([]);
    expect(await getTargetState(context, "icloud")).toMatchObject({ isWaitingForWifi: true });
  });

  test("does not hold back a manual backup", async () => {
    const context = await launchOnCellular();
    await addLargePhoto(context);

    await backUpNow(context, "icloud");

    expect(listDriveFiles(context)).toHaveLength(1);
  });

  test("does not hold back a copy to a directory on the phone", async () => {
    const context = await launchOnCellular();
    await addLargePhoto(context);
    await updateTargetState(context, "icloud", { isOnDevice: true });

    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toHaveLength(1);
  });
});
