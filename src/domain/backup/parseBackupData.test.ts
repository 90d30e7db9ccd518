import { parseBackupData } from "./parseBackupData";

const TIME = "2027-01-11T12:00:00.000Z";

// These records have only the required fields.
const LETTER = {
  id: "letter",
  title: "Title",
  body: "<p>Body</p>",
  kind: "mood",
  unlockMood: "calm",
  state: "sealed",
  envelopeColor: "#F6CFD6",
  createdAt: TIME,
  sealedAt: TIME,
};
const ENTRY = {
  id: "entry",
  date: "2027-01-11",
  mood: "calm",
  note: "",
  eventTagIds: [],
  createdAt: TIME,
  updatedAt: TIME,
};
const TAG = { id: "tag", name: "Café" };
const ATTACHMENT = {
  id: "photo",
  ownerType: "entry",
  ownerId: "entry",
  type: "photo",
  localUri: "media/photo.jpg",
  fileName: "photo.jpg",
  mimeType: "image/jpeg",
  sizeBytes: 3,
  createdAt: TIME,
};

function parseWith(overrides: object) {
  const records = {
    letters: [LETTER],
    entries: [ENTRY],
    eventTags: [TAG],
    attachments: [ATTACHMENT],
  };
  return parseBackupData(
    JSON.stringify({ schemaVersion: 1, exportedAt: TIME, ...records, ...overrides }),
  );
}

const withLetter = (fields: object) => ({ letters: [{ ...LETTER, ...fields }] });
const withEntry = (fields: object) => ({ entries: [{ ...ENTRY, ...fields }] });
const withAttachment = (fields: object) => ({ attachments: [{ ...ATTACHMENT, ...fields }] });

test("derives the optional fields of a letter", async () => {
  const firstReadAt = "2027-03-01T08:00:00.000Z";

  const { letters } = await parseWith(withLetter({ state: "read", unlockedAt: TIME, firstReadAt }));

  expect(letters).toMatchObject([
    { sealedDate: "2027-01-11", firstReadDate: "2027-03-01", replyToId: null },
  ]);
});

test("converts a timestamp with an offset to UTC", async () => {
  const { entries } = await parseWith(withEntry({ createdAt: "2027-01-11T08:00:00+08:00" }));

  expect(entries).toMatchObject([{ createdAt: "2027-01-11T00:00:00.000Z" }]);
});

test("sanitizes a letter's body", async () => {
  const body = '<p onclick="a()">Hi<script>b()</script><img src="https://example.com/c"></p>';

  expect((await parseWith(withLetter({ body }))).letters).toMatchObject([{ body: "<p>Hi</p>" }]);
});

test("refuses a newer schemaVersion before it reads any record", async () => {
  await expect(parseWith({ schemaVersion: 2, letters: "new format" })).rejects.toMatchObject({
    code: "BACKUP_TOO_NEW",
  });
});

test.each<[string, object]>([
  ["no schemaVersion", { schemaVersion: undefined }],
  ["schemaVersion 0", { schemaVersion: 0 }],
  ["a schemaVersion string", { schemaVersion: "1" }],
  ["no letters array", { letters: undefined }],
  ["an invalid setting", { settings: { lettersView: "grid" } }],
  ["a repeated letter id", { letters: [LETTER, LETTER] }],
  ["a repeated entry id", { entries: [ENTRY, ENTRY] }],
  ["tag names that differ only in case", { eventTags: [TAG, { id: "other", name: "CAFÉ" }] }],
  ["a repeated localUri", { attachments: [ATTACHMENT, { ...ATTACHMENT, id: "other" }] }],
  ["a sealed letter without its condition", withLetter({ unlockMood: null })],
  ["a sealed letter without sealedAt", withLetter({ sealedAt: null })],
  ["a sealed letter with unlockedAt", withLetter({ unlockedAt: TIME })],
  ["a read letter without firstReadAt", withLetter({ state: "read", unlockedAt: TIME })],
  ["an unknown replyToId", withLetter({ replyToId: "unknown" })],
  ["an impossible date", withEntry({ date: "2027-02-30" })],
  ["an unknown mood", withEntry({ mood: "bored" })],
  ["an unknown tag id", withEntry({ eventTagIds: ["unknown"] })],
  ["a repeated tag id", withEntry({ eventTagIds: ["tag", "tag"] })],
  ["a latitude without a longitude", withEntry({ latitude: 1 })],
  ["an unknown owner", withAttachment({ ownerType: "letter" })],
  ["a path in an id", withAttachment({ id: "../journal" })],
  ["a localUri outside the media directory", withAttachment({ localUri: "media/../journal.db" })],
])("refuses %s", async (_description, overrides) => {
  await expect(parseWith(overrides)).rejects.toMatchObject({ code: "BACKUP_CORRUPT" });
});
