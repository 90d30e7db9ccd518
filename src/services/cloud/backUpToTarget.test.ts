import { readBackupState } from "@/database/backupStateRepository";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import type { TargetKind } from "@/domain/cloud/targetState";
import { AppError } from "@/domain/errors";

import { connectCloudDrive } from "./connectTarget";
import { chooseEncryption } from "./encryption";
import { getTargetState, openTarget } from "./targets";
import { createMediaFile, createSealedLetter } from "../../../test/support/builders";
import { buildVersionName } from "../../../test/support/cloud/archives";
import {
  backUpNow,
  launchWithTarget,
  listDriveFiles,
  RECOVERY_KEY,
} from "../../../test/support/cloud/connectedTargets";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { writeFileBytes } from "../storage/fileContents";

async function backUpOnDays(context: TestContext, kind: TargetKind, days: number[]): Promise<void> {
  for (const day of days) {
    context.clock.setTime(`2027-01-${day}T12:00:00`);
    await backUpNow(context, kind);
  }
}

async function listVersionDays(context: TestContext, kind: TargetKind): Promise<number[]> {
  const versions = await (await openTarget(context, kind)).list();
  return versions.map(({ createdAt }) => new Date(createdAt).getUTCDate());
}

function readUploadedBytes({ cloudDrive }: TestContext): Buffer {
  return Buffer.concat([...cloudDrive.directory.files.values()]);
}

afterEach(() => void jest.restoreAllMocks());

describe("encryption", () => {
  test.each([
    { recoveryKey: null, isReadable: true },
    { recoveryKey: RECOVERY_KEY, isReadable: false },
  ])("with key $recoveryKey, the provider can read a letter: $isReadable", async (testCase) => {
    const context = await launchWithTarget("icloud", testCase.recoveryKey);
    await createSealedLetter(context, { body: "<p>The pear tree</p>" });

    await backUpNow(context, "icloud");

    expect(readUploadedBytes(context).includes("The pear tree")).toBe(testCase.isReadable);
  });

  test("refuses a backup before the choice", async () => {
    const context = await launchServices();
    await createSealedLetter(context);
    await connectCloudDrive(context);

    await expect(backUpNow(context, "icloud")).rejects.toMatchObject({
      code: "ENCRYPTION_NOT_CHOSEN",
    });
  });

  test("uploads nothing when the key is missing", async () => {
    const context = await launchWithTarget("icloud", RECOVERY_KEY);
    await context.secureStore.remove(SECRET_KEYS.recoveryKey);

    await expect(backUpNow(context, "icloud")).rejects.toMatchObject({
      code: "RECOVERY_KEY_UNAVAILABLE",
    });

    expect(listDriveFiles(context)).toEqual([]);
  });

  test("uploads nothing when the key cannot be read", async () => {
    const context = await launchWithTarget("icloud", RECOVERY_KEY);
    jest.spyOn(context.secureStore, "get").mockRejectedValue(new Error("Could not decrypt"));

    await expect(backUpNow(context, "icloud")).rejects.toMatchObject({
      code: "RECOVERY_KEY_UNAVAILABLE",
    });

    expect(listDriveFiles(context)).toEqual([]);
  });

  test("uploads nothing and leaves no plain archive when encryption fails", async () => {
    const context = await launchWithTarget("icloud", RECOVERY_KEY);
    const { fileSystem } = context;
    const error = new AppError("BACKUP_ENCRYPTION_FAILED", "zipWithPassword failed");
    jest.spyOn(context.archives, "encrypt").mockRejectedValue(error);

    await expect(backUpNow(context, "icloud")).rejects.toBe(error);

    expect(listDriveFiles(context)).toEqual([]);
    expect(await fileSystem.listDirectory(fileSystem.getCacheUri("temporary"))).toEqual([]);
  });

  test("uploads nothing when encryption reports success for a short entry", async () => {
    const context = await launchWithTarget("icloud", RECOVERY_KEY);
    const { encrypt } = context.archives;
    jest.spyOn(context.archives, "encrypt").mockImplementation(async (sourceUri, ...rest) => {
      await writeFileBytes(context.fileSystem, sourceUri, new Uint8Array(3));
      return encrypt(sourceUri, ...rest);
    });

    await expect(backUpNow(context, "icloud")).rejects.toMatchObject({
      code: "BACKUP_ENCRYPTION_FAILED",
    });

    expect(listDriveFiles(context)).toEqual([]);
  });
});

describe("retention", () => {
  test("keeps the newest 5 versions", async () => {
    const context = await launchWithTarget("webdav");

    await backUpOnDays(context, "webdav", [11, 12, 13, 14, 15, 16, 17]);

    expect(await listVersionDays(context, "webdav")).toEqual([17, 16, 15, 14, 13]);
  });

  test("keeps the uploaded version when the clock has gone back", async () => {
    const context = await launchWithTarget("webdav");

    await backUpOnDays(context, "webdav", [21, 22, 23, 24, 25, 10]);

    expect(await listVersionDays(context, "webdav")).toEqual([25, 24, 23, 22, 10]);
  });

  test("also keeps the year's first version on a cloud drive", async () => {
    const context = await launchWithTarget("icloud");

    await backUpOnDays(context, "icloud", [11, 12, 13, 14, 15, 16, 17]);

    expect(await listVersionDays(context, "icloud")).toEqual([17, 16, 15, 14, 13, 11]);
  });

  test("removes no unknown file and no file of another journal", async () => {
    const context = await launchWithTarget("icloud");
    const otherName = buildVersionName({ createdAt: "2020-01-01T00:00:00.000Z" });
    const otherNames = ["dear-later.zip", otherName, `${buildVersionName()}.tmp`];
    otherNames.forEach((name) => context.cloudDrive.directory.files.set(name, new Uint8Array(3)));

    await backUpOnDays(context, "icloud", [11, 12, 13, 14, 15, 16]);

    expect(listDriveFiles(context)).toEqual(expect.arrayContaining(otherNames));
  });

  test("removes nothing when the upload fails", async () => {
    const context = await launchWithTarget("icloud");
    await backUpOnDays(context, "icloud", [11, 12, 13, 14, 15]);
    context.cloudDrive.directory.failures.set("upload", new AppError("ICLOUD_FAILED", "ENOSPC"));

    await expect(backUpOnDays(context, "icloud", [16])).rejects.toMatchObject({
      code: "ICLOUD_FAILED",
    });

    expect(await listVersionDays(context, "icloud")).toEqual([15, 14, 13, 12, 11]);
  });

  test("succeeds, and logs the error, when an old version cannot be removed", async () => {
    const context = await launchWithTarget("icloud");
    const error = new AppError("ICLOUD_FAILED", "unlink failed");
    const logError = jest.spyOn(console, "error").mockImplementation(() => {});
    context.cloudDrive.directory.failures.set("remove", error);

    await backUpOnDays(context, "icloud", [11, 12, 13, 14, 15, 16, 17]);

    expect(await getTargetState(context, "icloud")).toMatchObject({ lastStatus: "ok" });
    expect(logError).toHaveBeenCalledWith(error);
  });

  test("frees the space of an abandoned upload before the next attempt", async () => {
    const context = await launchWithTarget("webdav");
    const { journalId } = await context.database.read(readBackupState);
    const partName = `${buildVersionName({ journalId })}.002`;
    const partUri = context.fileSystem.getDocumentUri(`../webdav/${partName}`);
    await writeFileBytes(context.fileSystem, partUri, new Uint8Array(3));
    jest.spyOn(context.http, "upload").mockResolvedValue(507);

    await expect(backUpNow(context, "webdav")).rejects.toMatchObject({
      code: "WEBDAV_STORAGE_FULL",
    });

    expect(await context.fileSystem.getFileSize(partUri)).toBeNull();
  });
});

test("stores no failure when the journal changes during every attempt", async () => {
  const context = await launchWithTarget("icloud");
  const { openWriter } = context.fileSystem;
  jest.spyOn(context.fileSystem, "openWriter").mockImplementation(async (uri) => {
    await createSealedLetter(context);
    return openWriter(uri);
  });

  await expect(backUpNow(context, "icloud")).rejects.toMatchObject({ code: "JOURNAL_CHANGED" });

  expect(await getTargetState(context, "icloud")).toMatchObject({ lastStatus: "never" });
});

test("gives two backups in the same second different names", async () => {
  const context = await launchWithTarget("icloud");

  await backUpOnDays(context, "icloud", [11, 11]);

  expect(listDriveFiles(context)).toHaveLength(2);
});

test("stores the count of attachments whose file is missing", async () => {
  const context = await launchWithTarget("icloud");
  const photo = await createMediaFile(context);
  await createSealedLetter(context, { attachments: [photo] });
  await context.fileSystem.remove(context.fileSystem.getDocumentUri(photo.localUri));

  await backUpNow(context, "icloud");

  expect(await getTargetState(context, "icloud")).toMatchObject({
    lastStatus: "ok",
    missingMediaCount: 1,
  });
});

test("puts neither the WebDAV login nor the recovery key in a backup", async () => {
  const context = await launchWithTarget("webdav", RECOVERY_KEY);
  await connectCloudDrive(context);
  await chooseEncryption(context, "icloud", null);

  await backUpNow(context, "icloud");

  expect(readUploadedBytes(context).toString()).not.toMatch(/example\.test|dear-later|7K2M/);
});
