import { pickDaylioFile } from "./previewDaylioImport";
import { buildDaylioCsv, previewCsv } from "../../../test/support/daylioFiles";
import { listStoredEntries } from "../../../test/support/storedEntries";
import { launchServices } from "../../../test/support/testDevice";

test("counts entries, days, activities and moods without saving", async () => {
  const context = await launchServices();
  const csv = buildDaylioCsv([
    "2020-05-30,18:50,rad,friends | Walk,,",
    "2020-05-30,08:00,meh,walk,,",
    "2020-05-28,09:00,Meh ,,,",
  ]);

  expect(await previewCsv(context, csv)).toMatchObject({
    newRows: { length: 3 },
    dayCount: 2,
    tagCount: 2,
    dateRange: { start: "2020-05-28", end: "2020-05-30" },
    moods: [
      { name: "meh", rowCount: 2 },
      { name: "rad", rowCount: 1 },
    ],
  });
  expect(await listStoredEntries(context)).toEqual([]);
});

test.each([
  [
    "Daylio’s columns",
    'full_date,date,weekday,time,mood,activities,note_title,note\n2020-05-30,30 May,Saturday,6:50 pm,rad,"nap","","Tea, cake"',
  ],
  [
    "an empty scales column",
    'full_date,date,weekday,time,mood,activities,scales,note_title,note\n2020-05-30,30. Mai,Samstag,18:50,rad,nap,,,"Tea, cake"',
  ],
  [
    "a BOM, CRLF and semicolons",
    "\ufefffull_date;time;mood;activities;note\r\n30.05.2020;18:50:00;rad;nap;Tea, cake\r\n",
  ],
  [
    "a title, tabs and reordered columns",
    "My export\r\rNote\tMood\tFull Date\tTime\tActivities\t\rTea, cake\tRAD\t2020-05-30\t18:50\tnap\t\r\t\t\t\r",
  ],
])("reads the same row, with the same id, from a file with %s", async (_description, csv) => {
  const preview = await previewCsv(await launchServices(), csv);

  expect(preview.skippedRows).toEqual([]);
  expect(preview.newRows).toMatchObject([
    {
      // Journals store this id, so it must never change.
      id: "20200530-1850-86e3-8651-8b0000000000",
      date: "2020-05-30",
      time: "18:50",
      tags: [{ name: "nap" }],
      note: "Tea, cake",
    },
  ]);
});

test("reads a spreadsheet's dates in the order that another row proves", async () => {
  const csv = buildDaylioCsv(["1/2/2020,10:00,rad,,,", "5/30/2020,10:00,rad,,,"]);

  const { newRows } = await previewCsv(await launchServices(), csv);

  expect(newRows.map((row) => row.date)).toEqual(["2020-01-02", "2020-05-30"]);
});

test("keeps the title and the scales as lines of the note", async () => {
  const csv =
    "full_date,time,mood,activities,scales,note_title,note\n2020-05-30,18:50,rad,,Sleep: 7,Picnic,Tea<br>Cake";

  const { newRows } = await previewCsv(await launchServices(), csv);

  expect(newRows[0]?.note).toBe("Picnic\nTea\nCake\nSleep: 7");
});

test.each([
  [
    "01/02/2020,10:00,rad,,,",
    "The date “01/02/2020” could start with the day or the month. Write it like 2024-05-30.",
  ],
  ["43981,10:00,rad,,,", "The date “43981” isn’t a day written like 2024-05-30."],
  [",10:00,rad,,,", "The date is missing."],
  ["2027-01-12,10:00,rad,,,", "The date 2027-01-12 is in the future."],
  ["2020-05-30,noon,rad,,,", "The time “noon” isn’t written like 18:30 or 6:30 pm."],
  ["2020-05-30,,rad,,,", "The time is missing."],
  ["2020-05-30,10:00,,,,", "The mood is missing."],
  [
    `2020-05-30,10:00,rad,${"a".repeat(31)},,`,
    `The activity “${"a".repeat(31)}” is over 30 characters.`,
  ],
  [
    "2020-05-30,10:00,rad,,,Tea, cake",
    "There are more values than columns. A note may be missing its quotes.",
  ],
  ['2020-05-30,10:00,rad,,,"Tea', "A quotation mark is out of place or never closed."],
])("skips the row %j with its reason", async (row, reason) => {
  const preview = await previewCsv(await launchServices(), buildDaylioCsv([row]));

  expect(preview.skippedRows).toEqual([{ firstLine: 2, lastLine: 2, reason }]);
  expect(preview.newRows).toEqual([]);
});

test("accepts a note of 5,000 characters and skips a longer one", async () => {
  const csv = buildDaylioCsv([
    `2020-05-30,10:00,rad,,,<b>${"a".repeat(5_000)}</b>`,
    `2020-05-30,11:00,rad,,Title,${"a".repeat(4_995)}`,
  ]);

  expect(await previewCsv(await launchServices(), csv)).toMatchObject({
    newRows: [{ time: "10:00" }],
    skippedRows: [
      { firstLine: 3, reason: "The note has 5,001 characters. A check-in holds 5,000." },
    ],
  });
});

test.each([
  ["an empty file", "", "IMPORT_FILE_EMPTY"],
  ["a header alone", buildDaylioCsv([]), "IMPORT_FILE_EMPTY"],
  ["a 2018 export", "year,date,weekday,time,mood,activities,note\n", "IMPORT_DATE_COLUMN_MISSING"],
  ["a file without notes", "full_date,time,mood,activities\n", "IMPORT_COLUMNS_INVALID"],
  ["a repeated column", "full_date,time,mood,activities,note,note\n", "IMPORT_COLUMNS_INVALID"],
  [
    "Latin-1",
    Buffer.from(buildDaylioCsv(["2020-05-30,10:00,rad,,,café"]), "latin1"),
    "IMPORT_NOT_UTF8",
  ],
  ["UTF-16", Buffer.from(`\ufeff${buildDaylioCsv([])}`, "utf16le"), "IMPORT_NOT_UTF8"],
  ["200,001 rows", buildDaylioCsv(Array(200_001).fill("x")), "IMPORT_TOO_MANY_ROWS"],
])("refuses %s", async (_description, content, code) => {
  await expect(previewCsv(await launchServices(), content)).rejects.toMatchObject({ code });
});

test("refuses a file over 50 MB without reading it", async () => {
  const context = await launchServices();
  jest.spyOn(context.fileSystem, "getFileSize").mockResolvedValue(50_000_001);
  const openReader = jest.spyOn(context.fileSystem, "openReader");

  await expect(previewCsv(context, "x")).rejects.toMatchObject({ code: "IMPORT_FILE_TOO_LARGE" });
  expect(openReader).not.toHaveBeenCalled();
});

test("removes the picker's copy of a refused file", async () => {
  const context = await launchServices();
  await context.documents.queuePick("notes.csv", Buffer.from("a,b"));

  await expect(pickDaylioFile(context)).rejects.toMatchObject({
    code: "IMPORT_DATE_COLUMN_MISSING",
  });

  const { fileSystem } = context;
  expect(await fileSystem.listDirectory(fileSystem.getCacheUri("picker"))).toEqual([]);
});

describe("a file that Android's picker returns in place", () => {
  const csvBytes = Buffer.from(buildDaylioCsv(["2024-05-30,18:50,rad,,,"]));

  test("is refused without a copy when it is over 50 MB", async () => {
    const context = await launchServices();
    await context.documents.queuePick("a.mp4", csvBytes, { isCopy: false, sizeBytes: 50_000_001 });
    const copyFile = jest.spyOn(context.fileSystem, "copyFile");

    await expect(pickDaylioFile(context)).rejects.toMatchObject({ code: "IMPORT_FILE_TOO_LARGE" });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test("is previewed when its size is unknown", async () => {
    const context = await launchServices();
    await context.documents.queuePick("a.csv", csvBytes, { isCopy: false, sizeBytes: null });

    expect((await pickDaylioFile(context))?.preview.newRows).toHaveLength(1);
  });

  test("is kept, and its temporary copy is removed", async () => {
    const context = await launchServices();
    await context.documents.queuePick("a.csv", csvBytes, { isCopy: false });

    await pickDaylioFile(context);

    const { fileSystem } = context;
    expect(await fileSystem.listDirectory(fileSystem.getCacheUri("picker"))).toHaveLength(1);
    expect(await fileSystem.listDirectory(fileSystem.getCacheUri("temporary"))).toEqual([]);
  });
});
