import fs from "node:fs";

import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import type { ErrorCode } from "@/domain/errors";
import type { ExtractBackupOptions } from "@/services/backup/extractBackup";

import {
  buildBytes,
  editDataJson,
  encryptZip,
  exportZip,
  listTemporaryDirectories,
  readJournal,
  replaceZipFile,
  restoreZip,
  seedJournal,
} from "../support/backup";
import { launchServices, type TestContext } from "../support/testDevice";
import { buildZip } from "../support/zipFiles";

const RECOVERY_KEY = "7K2M-9QXA-01BC-DEFG-HJKM-NPQR-STVW";

let source: TestContext;
let context: TestContext;
let zip: Uint8Array;

beforeEach(async () => {
  source = await launchServices();
  await seedJournal(source, "backup");
  zip = await exportZip(source);
  context = await launchServices();
  await seedJournal(context, "current");
});

async function expectRefusal(bytes: Uint8Array, code: ErrorCode, options?: ExtractBackupOptions) {
  const expected = await readJournal(context);

  await expect(restoreZip(context, bytes, options)).rejects.toMatchObject({ code });

  expect(await readJournal(context)).toEqual(expected);
  expect(await listTemporaryDirectories(context)).toEqual([]);
}

describe("refuses, and changes nothing, for", () => {
  test.each(["", "Dear me, this is a text file"])("a file with the content %j", (text) =>
    expectRefusal(Buffer.from(text), "BACKUP_NOT_ZIP"),
  );

  test("a Daylio CSV", () =>
    expectRefusal(Buffer.from("\uFEFFfull_date,date,weekday,time,mood\n"), "BACKUP_IS_CSV"));

  test("a readable export", async () => {
    const files = Object.entries({ "index.html": "<p></p>", "entries.csv": "date" });
    await expectRefusal(await buildZip(files), "BACKUP_IS_READABLE_EXPORT");
  });

  test("another zip", async () =>
    expectRefusal(await buildZip([["holiday.jpg", "x"]]), "BACKUP_DATA_MISSING"));

  test("a truncated zip", () => expectRefusal(zip.slice(0, zip.length / 2), "BACKUP_TRUNCATED"));

  test("a flipped bit in a media file", async () => {
    const bytes = Buffer.from(zip);
    const offset = bytes.indexOf(buildBytes(300, "backup photo-a"));
    bytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset);

    await expectRefusal(bytes, "BACKUP_CORRUPT");
  });

  test("a damaged entry name", async () => {
    const renamedZip = await replaceZipFile(
      await replaceZipFile(zip, "media/photo-a.jpg", null),
      "media/phnto-a.jpg",
      buildBytes(300, "backup photo-a"),
    );
    await expectRefusal(renamedZip, "BACKUP_CORRUPT");
  });

  test("a media file whose size differs from its record", async () =>
    expectRefusal(await replaceZipFile(zip, "media/photo-a.jpg", "short"), "BACKUP_CORRUPT"));

  test("data.json that is not JSON", async () =>
    expectRefusal(await replaceZipFile(zip, "data.json", '{"letters":['), "BACKUP_CORRUPT"));

  test("data.json that is not UTF-8", async () => {
    const bytes = Buffer.from('{"schemaVersion":2,"note":"café"}', "latin1");
    await expectRefusal(await replaceZipFile(zip, "data.json", bytes), "BACKUP_CORRUPT");
  });

  test("a newer schemaVersion", async () => {
    const newerZip = await editDataJson(zip, (data) => (data.schemaVersion = 2));
    await expectRefusal(newerZip, "BACKUP_TOO_NEW");
  });

  test("a cancellation", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expectRefusal(zip, "CANCELLED", options);
  });
});

describe("refuses before extraction", () => {
  const buildEntry = (path: string, sizeBytes: number) => ({ path, sizeBytes, isEncrypted: false });

  test.each([
    ["BACKUP_TOO_LARGE", [buildEntry("data.json", 100_000_001)]],
    ["STORAGE_FULL", [buildEntry("data.json", 10), buildEntry("media/a.mp4", 2 ** 50)]],
    ["BACKUP_CORRUPT", [buildEntry("data.json", 10), buildEntry("../journal.db", 10)]],
  ] as const)("with %s", async (code, entries) => {
    jest.spyOn(context.archives, "list").mockResolvedValue([...entries]);
    const extract = jest.spyOn(context.archives, "extract");

    await expectRefusal(zip, code);

    expect(extract).not.toHaveBeenCalled();
  });
});

describe("an encrypted backup", () => {
  test("restores with the stored key", async () => {
    await context.secureStore.set(SECRET_KEYS.recoveryKey, RECOVERY_KEY);

    await restoreZip(context, await encryptZip(zip, RECOVERY_KEY));

    expect(await readJournal(context)).toEqual(await readJournal(source));
  });

  test("restores with a key typed in lower case with spaces", async () => {
    const recoveryKey = " 7k2m 9qxa 01bcdefg hjkm-npqr stvw";

    await restoreZip(context, await encryptZip(zip, RECOVERY_KEY), { recoveryKey });

    expect(await readJournal(context)).toEqual(await readJournal(source));
  });

  test("needs a key when none is stored", async () =>
    expectRefusal(await encryptZip(zip, RECOVERY_KEY), "BACKUP_KEY_REQUIRED"));

  // A wrong key passes the 2-byte verifier for one salt in 65,536, so these use a fixed archive.
  const readEncryptedFixture = () => fs.readFileSync("test/fixtures/backup-v1-encrypted.zip");

  test("needs a key when the stored one does not fit", async () => {
    await context.secureStore.set(SECRET_KEYS.recoveryKey, "AAAA-BBBB");

    await expectRefusal(readEncryptedFixture(), "BACKUP_KEY_REQUIRED");
  });

  test("is refused with a wrong key", () =>
    expectRefusal(readEncryptedFixture(), "BACKUP_KEY_WRONG", { recoveryKey: "AAAA-BBBB" }));
});
