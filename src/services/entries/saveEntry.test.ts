import { insertEntries } from "@/database/entryRepository";
import type { EntryInput } from "@/domain/entry";

import { deleteEntry } from "./deleteEntry";
import { getEntry, getEventTags, getTimelinePage } from "./readEntries";
import { saveEntry } from "./saveEntry";
import { buildEntryInput, createMediaFile } from "../../../test/support/builders";
import { launchServices } from "../../../test/support/testDevice";

const FIRST_PAGE = { cursor: null, limit: 10 };

test("stores every field of an entry", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context);
  const input = buildEntryInput({
    mood: "hopeful",
    note: "今天很好 🌱 '; --",
    tagNames: ["Walk", "Friends"],
    photos: [photo],
    location: { latitude: 52.37, longitude: 4.9 },
  });

  await saveEntry(context, input);

  expect(await getEntry(context, input.id)).toMatchObject({
    date: "2027-01-11",
    mood: "hopeful",
    note: "今天很好 🌱 '; --",
    tags: [{ name: "Walk" }, { name: "Friends" }],
    photos: [photo],
    latitude: 52.37,
    longitude: 4.9,
    placeLabel: null,
  });
});

test("keeps createdAt and advances updatedAt on an edit", async () => {
  const context = await launchServices();
  const input = buildEntryInput({ note: "First" });
  await saveEntry(context, input);
  context.clock.setTime("2027-01-12T08:00:00Z");

  await saveEntry(context, { ...input, note: "Second" });

  expect(await getEntry(context, input.id)).toMatchObject({
    note: "Second",
    createdAt: "2027-01-11T12:00:00.000Z",
    updatedAt: "2027-01-12T08:00:00.000Z",
  });
});

test("accepts a past day, a 5,000-character note and a 30-character tag", async () => {
  const context = await launchServices();
  const note = "n".repeat(5_000);
  const input = buildEntryInput({ date: "1936-02-29", note, tagNames: ["t".repeat(30)] });

  await saveEntry(context, input);

  expect(await getEntry(context, input.id)).toMatchObject({ date: "1936-02-29", note });
});

test.each<[string, Partial<EntryInput>]>([
  ["ENTRY_DATE_IN_FUTURE", { date: "2027-01-12" }],
  ["ENTRY_DATE_INVALID", { date: "2026-02-30" }],
  ["NOTE_TOO_LONG", { note: "n".repeat(5_001) }],
  ["TAG_NAME_TOO_LONG", { tagNames: ["t".repeat(31)] }],
  ["TAG_NAME_REQUIRED", { tagNames: ["  "] }],
  ["LOCATION_INVALID", { location: { latitude: 91, longitude: 0 } }],
  ["LOCATION_INVALID", { location: { latitude: 0, longitude: NaN } }],
])("rejects with %s and stores nothing", async (code, overrides) => {
  const context = await launchServices();

  await expect(saveEntry(context, buildEntryInput(overrides))).rejects.toMatchObject({ code });

  expect((await getTimelinePage(context, FIRST_PAGE)).items).toEqual([]);
});

test("keeps the stored entry when an edit has ten photos", async () => {
  const context = await launchServices();
  const input = buildEntryInput({ note: "Stored", tagNames: ["Walk"] });
  await saveEntry(context, input);
  const photos = await Promise.all(Array.from({ length: 10 }, () => createMediaFile(context)));

  await expect(
    saveEntry(context, { ...input, note: "Edited", tagNames: [], photos }),
  ).rejects.toMatchObject({ code: "TOO_MANY_ATTACHMENTS" });

  expect(await getEntry(context, input.id)).toMatchObject({
    note: "Stored",
    tags: [{ name: "Walk" }],
  });
});

test("treats names that differ in case, spacing or Unicode form as one tag", async () => {
  const context = await launchServices();
  const input = buildEntryInput({ tagNames: [" café ", "CAFÉ", "Cafe\u0301"] });
  await saveEntry(context, buildEntryInput({ tagNames: ["Café"] }));

  await saveEntry(context, input);

  expect(await getEventTags(context)).toMatchObject([{ name: "Café" }]);
  expect(await getEntry(context, input.id)).toMatchObject({ tags: [{ name: "Café" }] });
});

test("lists the most recently used tag first", async () => {
  const context = await launchServices();
  await saveEntry(context, buildEntryInput({ tagNames: ["Art", "Work"] }));
  context.clock.advanceDays(1);

  await saveEntry(context, buildEntryInput({ tagNames: ["Work"] }));

  expect(await getEventTags(context)).toMatchObject([{ name: "Work" }, { name: "Art" }]);
});

test("removes the file of a photo that an edit dropped", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context);
  const input = buildEntryInput({ photos: [photo] });
  await saveEntry(context, input);

  await saveEntry(context, { ...input, photos: [] });

  const { fileSystem } = context;
  expect(await fileSystem.getFileSize(fileSystem.getDocumentUri(photo.localUri))).toBeNull();
});

test.each([
  [{ latitude: 1, longitude: 2 }, "Harbour"],
  [{ latitude: 3, longitude: 4 }, null],
])("after an edit to the location %j, the place label is %j", async (location, placeLabel) => {
  const context = await launchServices();
  const input = buildEntryInput({ location });
  const createdAt = "2027-01-11T08:00:00.000Z";
  const record = { ...input, eventTagIds: [], createdAt, updatedAt: createdAt };
  await context.database.write((sql) =>
    insertEntries(sql, [{ ...record, latitude: 1, longitude: 2, placeLabel: "Harbour" }]),
  );

  await saveEntry(context, input);

  expect(await getEntry(context, input.id)).toMatchObject({ placeLabel });
});

test("deletes an entry with its photo files and the tags that only it used", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context);
  const input = buildEntryInput({ tagNames: ["Walk", "Clinic"], photos: [photo] });
  await saveEntry(context, buildEntryInput({ tagNames: ["Walk"] }));
  await saveEntry(context, input);

  await deleteEntry(context, input.id);

  const { database, fileSystem } = context;
  expect(await getEntry(context, input.id)).toBeNull();
  expect(await database.read((sql) => sql.getAll("SELECT name FROM event_tags"))).toEqual([
    { name: "Walk" },
  ]);
  expect(await fileSystem.getFileSize(fileSystem.getDocumentUri(photo.localUri))).toBeNull();
});
