import fc from "fast-check";

import { readBackupState } from "@/database/backupStateRepository";
import { readEntitlement, writeEntitlement } from "@/database/preferenceRepository";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { removeOrphanedMedia } from "@/services/attachments/mediaFiles";
import { createBackupArchive } from "@/services/backup/createBackupArchive";
import { saveEntry } from "@/services/entries/saveEntry";
import { deleteLetter } from "@/services/letters/deleteLetter";
import { saveDraft } from "@/services/letters/drafts";
import { getSettings, updateSettings } from "@/services/settings/settings";
import { writeFileBytes } from "@/services/storage/fileContents";

import {
  buildBytes,
  editDataJson,
  exportZip,
  listMediaFiles,
  listTemporaryDirectories,
  prepareZip,
  readDataJson,
  readJournal,
  replaceZipFile,
  restoreZip,
  seedJournal,
} from "../support/backup";
import {
  buildDraft,
  buildEntryInput,
  createMediaFile,
  createSealedLetter,
} from "../support/builders";
import { createTestDevice, launchServices, type TestContext } from "../support/testDevice";
import { setTimeZone } from "../support/timeZone";
import { buildZip, readZipFiles } from "../support/zipFiles";

let source: TestContext;
let destination: TestContext;

beforeEach(async () => {
  source = await launchServices();
  destination = await launchServices();
  await seedJournal(source);
});

async function expectIdenticalRestore(zip: Uint8Array): Promise<void> {
  await restoreZip(destination, zip);
  expect(await readJournal(destination)).toEqual(await readJournal(source));
}

describe("export", () => {
  test("holds data.json and one file per attachment", async () => {
    expect([...(await readZipFiles(await exportZip(source))).keys()].sort()).toEqual([
      "data.json",
      "media/letter-photo.jpg",
      "media/photo-a.jpg",
      "media/photo-b.jpg",
      "media/recording.m4a",
    ]);
  });

  test("holds no secret, entitlement or app lock", async () => {
    const entitlement = { isMember: true, productId: "yearly-product", expiresAt: null };
    await source.database.write((sql) =>
      writeEntitlement(sql, { ...entitlement, lastCheckedAt: "2027-01-11T12:00:00.000Z" }),
    );
    await source.secureStore.set(SECRET_KEYS.webdavPassword, "stored-password");

    const text = Buffer.from(await exportZip(source)).toString();

    expect(text).not.toMatch(/yearly-product|stored-password|appLockOn/);
  });

  test("reports a missing media file and still writes the archive", async () => {
    await source.fileSystem.remove(source.fileSystem.getDocumentUri("media/photo-a.jpg"));

    const archive = await createBackupArchive(source, source.fileSystem.getCacheUri("a.zip"));

    expect(archive.missingMediaCount).toBe(1);
  });

  test("starts again when a letter is deleted while media is written", async () => {
    const { openReader } = source.fileSystem;
    jest.spyOn(source.fileSystem, "openReader").mockImplementationOnce(async (uri) => {
      await deleteLetter(source, "sealed");
      return openReader(uri);
    });

    await expectIdenticalRestore(await exportZip(source));
  });

  test("lets a save complete while data.json is written, and includes it", async () => {
    const { openWriter } = source.fileSystem;
    jest.spyOn(source.fileSystem, "openWriter").mockImplementationOnce(async (uri) => {
      const writer = await openWriter(uri);
      async function writeChunk(bytes: Uint8Array): Promise<void> {
        const isAfterLetters = Buffer.from(bytes).includes('"entries":[');
        if (isAfterLetters) await saveDraft(source, buildDraft({ title: "Written meanwhile" }));
        await writer.write(bytes);
      }
      return { ...writer, write: writeChunk };
    });

    await expectIdenticalRestore(await exportZip(source));
  });

  test("is refused when data.json would be too large to restore", async () => {
    await source.database.write((sql) =>
      sql.run("UPDATE letters SET body = hex(zeroblob(50000001)) WHERE id = 'draft'"),
    );

    await expect(exportZip(source)).rejects.toMatchObject({ code: "JOURNAL_TOO_LARGE" });
    expect(await listTemporaryDirectories(source)).toEqual([]);
  });

  test("is refused when the archive would not fit", async () => {
    jest.spyOn(source.fileSystem, "getAvailableBytes").mockResolvedValue(5_001_000);

    await expect(exportZip(source)).rejects.toMatchObject({ code: "STORAGE_FULL" });
  });
});

describe("restore", () => {
  test("returns every record and media byte", async () => {
    await expectIdenticalRestore(await exportZip(source));
  });

  test("returns emoji and media that cross chunk boundaries", async () => {
    const video = await createMediaFile(source, { type: "video" }, buildBytes(600_001, "video"));
    const body = `<p>${"😄a".repeat(120_000)}</p>`;
    await saveDraft(source, buildDraft({ body, attachments: [video] }));

    await expectIdenticalRestore(await exportZip(source));
  });

  test("returns more records than one page holds", async () => {
    for (let index = 0; index < 510; index += 1) {
      await saveEntry(source, buildEntryInput({ tagNames: [`tag ${index}`] }));
      if (index < 110) await saveDraft(source, buildDraft({ replyToId: "read" }));
    }

    await expectIdenticalRestore(await exportZip(source));
  });

  test("returns the order of attachments that span two pages", async () => {
    for (let entryIndex = 0; entryIndex < 56; entryIndex += 1) {
      const photos = await Promise.all(Array.from({ length: 9 }, () => createMediaFile(source)));
      await saveEntry(source, buildEntryInput({ photos }));
    }

    await expectIdenticalRestore(await exportZip(source));
  });

  test.each([
    ["no title and no condition", { title: "", body: "" }],
    ["a past date", { unlockDate: "2001-01-01" }],
    ["an over-long title", { title: "t".repeat(500) }],
    ["an over-long body", { body: `<p>${"b".repeat(60_000)}</p>` }],
    ["an over-long goal", { goalText: "g".repeat(500), unlockMood: "sad" as const }],
  ])("returns a draft with %s", async (_description, overrides) => {
    await saveDraft(source, buildDraft(overrides));

    await expectIdenticalRestore(await exportZip(source));
  });

  test("returns any text and file name", async () => {
    const text = fc.string({ unit: "grapheme", maxLength: 40 });
    const samples = fc.sample(text, { seed: 20270111, numRuns: 40 });
    for (const [index, value] of [...samples, "../../journal.db", "a\\b\n.", ""].entries()) {
      const file = await createMediaFile(source, { fileName: value, localUri: `media/${index}` });
      await saveDraft(source, buildDraft({ title: value, body: value, attachments: [file] }));
      await saveEntry(source, buildEntryInput({ note: value }));
    }

    await expectIdenticalRestore(await exportZip(source));
  });

  test("keeps the local days of sealing and reading in another time zone", async () => {
    const zip = await exportZip(source);
    setTimeZone("Pacific/Auckland");

    await expectIdenticalRestore(zip);
  });

  test("replaces media that has the same id and different bytes", async () => {
    await seedJournal(destination, "second");

    await expectIdenticalRestore(await exportZip(source));
    expect(await listMediaFiles(destination)).toHaveLength(4);
  });

  test("exports the same data.json again after media was renamed", async () => {
    const zip = await exportZip(source);

    await restoreZip(source, zip);

    expect(await readDataJson(await exportZip(source))).toEqual(await readDataJson(zip));
  });

  test("keeps its media when orphan cleanup runs before the transaction", async () => {
    const { write } = destination.database;
    jest.spyOn(destination.database, "write").mockImplementationOnce(async (task) => {
      await removeOrphanedMedia(destination);
      return write(task);
    });

    await expectIdenticalRestore(await exportZip(source));
  });

  test("accepts a file that was shorter than its record at export", async () => {
    const uri = source.fileSystem.getDocumentUri("media/photo-a.jpg");
    await writeFileBytes(source.fileSystem, uri, new Uint8Array(7));

    await restoreZip(destination, await exportZip(source));

    const { attachments } = await readJournal(destination);
    expect(attachments).toContainEqual(expect.objectContaining({ id: "photo-a", size_bytes: 7 }));
  });

  test("reports a missing media file and restores the rest", async () => {
    await source.fileSystem.remove(source.fileSystem.getDocumentUri("media/photo-a.jpg"));
    const restore = await prepareZip(destination, await exportZip(source));

    await restore.commit();

    expect(restore.missingMediaCount).toBe(1);
    expect(await readJournal(destination)).toEqual(await readJournal(source));
  });

  test("keeps the phone's copy of a file that the backup lacks", async () => {
    const expected = await readJournal(source);
    const zip = await replaceZipFile(await exportZip(source), "media/photo-a.jpg", null);

    await restoreZip(source, zip);

    expect(await readJournal(source)).toEqual(expected);
  });

  test("accepts a backup that was unzipped and zipped again", async () => {
    const files = await readZipFiles(await exportZip(source));
    files.set("data.json", Buffer.from(`\uFEFF${files.get("data.json")}`));
    const entries = [...files].map(([path, bytes]) => [`My backup/${path}`, bytes] as const);
    const metadata = ["__MACOSX/My backup/._data.json", "My backup/.DS_Store"];

    await expectIdenticalRestore(
      await buildZip([...metadata.map((path) => [path, "x"] as const), ...entries], { level: 6 }),
    );
  });

  test("gives the backup's date and counts beside the current counts", async () => {
    await createSealedLetter(destination);

    expect(await prepareZip(destination, await exportZip(source))).toMatchObject({
      exportedAt: "2027-01-11T12:00:00.000Z",
      backupCounts: { letterCount: 4, entryCount: 2, attachmentCount: 4 },
      currentCounts: { letterCount: 1, entryCount: 0, attachmentCount: 0 },
    });
  });

  test("changes nothing and leaves no file when it is discarded", async () => {
    const expected = await readJournal(destination);

    await (await prepareZip(destination, await exportZip(source))).discard();

    expect(await readJournal(destination)).toEqual(expected);
    expect(await listTemporaryDirectories(destination)).toEqual([]);
  });

  test.each([true, false])("leaves appLockOn %s, whatever the file says", async (appLockOn) => {
    await updateSettings(destination, { appLockOn });
    const zip = await editDataJson(await exportZip(source), (data) => {
      data.settings.appLockOn = !appLockOn;
    });

    await restoreZip(destination, zip);

    expect(await getSettings(destination)).toMatchObject({ appLockOn, lettersView: "list" });
  });

  test("imports no entitlement", async () => {
    const zip = await editDataJson(await exportZip(source), (data) => {
      data.entitlement = { isMember: true };
    });

    await restoreZip(destination, zip);

    expect(await destination.database.read(readEntitlement)).toBeNull();
  });

  test("generates a new journalId", async () => {
    const { journalId } = await source.database.read(readBackupState);

    await restoreZip(source, await exportZip(source));

    expect((await source.database.read(readBackupState)).journalId).not.toBe(journalId);
  });

  test("unlocks a letter whose date has come", async () => {
    const laterContext = await launchServices(createTestDevice("2057-01-11T12:00:00"));

    await restoreZip(laterContext, await exportZip(source));

    const { letters } = await readJournal(laterContext);
    expect(letters).toContainEqual(expect.objectContaining({ id: "sealed", state: "unlocked" }));
  });

  test("schedules the notifications of the restored letters", async () => {
    await destination.notifications.requestPermission();

    await restoreZip(destination, await exportZip(source));

    expect(await destination.notifications.listScheduledIds()).toEqual([
      expect.stringMatching(/^unlock:.*:sealed$/),
    ]);
  });
});
