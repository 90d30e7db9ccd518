import range from "lodash/range";

import { SUGGESTED_MOOD_MAPPING } from "@/domain/daylio/preview";

import { importDaylioRows } from "./importDaylioRows";
import { buildDaylioCsv, importCsv, previewCsv } from "../../../test/support/daylioFiles";
import { listStoredEntries, storeEntries } from "../../../test/support/storedEntries";
import { launchWithLetters } from "../../../test/support/storedLetters";
import { launchServices } from "../../../test/support/testDevice";
import { setTimeZone } from "../../../test/support/timeZone";
import { createBackupArchive } from "../backup/createBackupArchive";
import { prepareRestore } from "../backup/prepareRestore";
import { getEventTags } from "../entries/readEntries";
import { getLetterSummary } from "../letters/readLetters";

const ROW = "2020-05-30,12:46 am,rad,friends | walk,,Fireworks";

test("stores a row on its own day, at its local time", async () => {
  setTimeZone("Pacific/Auckland");
  const context = await launchServices();

  await importCsv(context, buildDaylioCsv([ROW]));

  expect(await listStoredEntries(context)).toMatchObject([
    {
      date: "2020-05-30",
      createdAt: "2020-05-29T12:46:00.000Z",
      mood: "joyful",
      note: "Fireworks",
      tags: [{ name: "friends" }, { name: "walk" }],
    },
  ]);
});

test("keeps existing entries and reuses their tags", async () => {
  const context = await launchServices();
  await storeEntries(context, [{ note: "Mine", tagNames: ["Café"] }]);

  await importCsv(context, buildDaylioCsv(["2020-05-30,10:00,rad,CAFÉ | café,,Imported"]));

  expect(await listStoredEntries(context)).toMatchObject([
    { note: "Imported", tags: [{ name: "Café" }] },
    { note: "Mine", tags: [{ name: "Café" }] },
  ]);
});

test("unlocks no mood letter", async () => {
  const context = await launchWithLetters([{ id: "letter", kind: "mood", unlockMood: "calm" }]);

  await importCsv(context, buildDaylioCsv(["2027-01-10,10:00,good,,,"]));

  expect(await getLetterSummary(context, "letter")).toMatchObject({ state: "sealed" });
});

test("keeps identical rows of one file", async () => {
  expect(await importCsv(await launchServices(), buildDaylioCsv([ROW, ROW]))).toBe(2);
});

test("keeps the text after a NUL character", async () => {
  const context = await launchServices();

  await importCsv(context, buildDaylioCsv(["2020-05-30,10:00,rad,,,Before\0 after"]));

  expect(await listStoredEntries(context)).toMatchObject([{ note: "Before after" }]);
});

describe("a second import", () => {
  test("adds nothing when the accents are decomposed", async () => {
    const context = await launchServices();
    const csv = buildDaylioCsv(["2020-05-30,10:00,rad,café,,Éclair"]);
    await importCsv(context, csv);

    expect(await importCsv(context, csv.normalize("NFD"))).toBe(0);
  });

  test("adds nothing with another mood mapping", async () => {
    const context = await launchServices();
    await importCsv(context, buildDaylioCsv([ROW, ROW]));

    expect(await importCsv(context, buildDaylioCsv([ROW, ROW]), new Map([["RAD", "sad"]]))).toBe(0);
  });

  test("adds nothing in another time zone", async () => {
    const context = await launchServices();
    await importCsv(context, buildDaylioCsv([ROW]));
    setTimeZone("America/Los_Angeles");

    expect(await importCsv(context, buildDaylioCsv([ROW]))).toBe(0);
  });

  test("leaves an edited entry as it is", async () => {
    const context = await launchServices();
    await importCsv(context, buildDaylioCsv([ROW]));
    const ids = (await listStoredEntries(context)).map((entry) => entry.id);
    await storeEntries(
      context,
      ids.map((id) => ({ id, date: "2021-01-01", mood: "sad", note: "Edited" })),
    );

    await importCsv(context, buildDaylioCsv([ROW]));

    expect(await listStoredEntries(context)).toMatchObject([{ mood: "sad", note: "Edited" }]);
  });

  test("adds nothing on a phone that restored a backup of the first", async () => {
    const oldPhone = await launchServices();
    await importCsv(oldPhone, buildDaylioCsv([ROW, ROW]));
    const archiveUri = oldPhone.fileSystem.getCacheUri("backup.zip");
    await createBackupArchive(oldPhone, archiveUri);
    const newPhone = await launchServices();
    await (await prepareRestore(newPhone, archiveUri, {})).commit({});

    expect(await importCsv(newPhone, buildDaylioCsv([ROW, ROW]))).toBe(0);
    expect(await listStoredEntries(newPhone)).toEqual(await listStoredEntries(oldPhone));
  });

  test("adds nothing from a preview made before the first", async () => {
    const context = await launchServices();
    const { newRows } = await previewCsv(context, buildDaylioCsv([ROW]));
    await importDaylioRows(context, newRows, SUGGESTED_MOOD_MAPPING);

    expect(await importDaylioRows(context, newRows, SUGGESTED_MOOD_MAPPING)).toBe(0);
  });

  test("adds a different row of the same minute", async () => {
    const context = await launchServices();
    await importCsv(context, buildDaylioCsv(["2020-05-30,10:00,rad,,,First"]));

    const csv = buildDaylioCsv(["2020-05-30,10:00,rad,,,Second", "2020-05-30,10:00,rad,,,First"]);

    expect(await importCsv(context, csv)).toBe(1);
  });
});

describe("an import that stops", () => {
  const manyRows = range(600).map((index) => `2020-05-30,10:00,rad,walk,,Note ${index}`);

  test("saves nothing when its last row has no mood", async () => {
    const context = await launchServices();
    const csv = buildDaylioCsv([...manyRows, "2020-05-30,10:00,sleepy,,,"]);

    await expect(importCsv(context, csv)).rejects.toMatchObject({ code: "IMPORT_MOOD_UNMAPPED" });

    expect(await listStoredEntries(context)).toEqual([]);
    expect(await getEventTags(context)).toEqual([]);
  });

  test("saves nothing when it is cancelled", async () => {
    const context = await launchServices();
    const { newRows } = await previewCsv(context, buildDaylioCsv(manyRows));
    const controller = new AbortController();

    const result = importDaylioRows(context, newRows, SUGGESTED_MOOD_MAPPING, {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0.5 && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
    expect(await listStoredEntries(context)).toEqual([]);
  });
});
