import {
  formatVersionName,
  groupIntoVersions,
  selectAbandonedUploads,
  selectExpiredVersions,
} from "./versions";

const NAME = "dear-later_20270111T120000Z_abc123_30.zip";

function buildFile(day: number, journalId = "abc123", listedBytes = 30) {
  const createdAt = `2027-01-${day}T12:00:00.000Z`;
  const name = formatVersionName({ createdAt, journalId, sizeBytes: 30, isEncrypted: false });
  return { name, sizeBytes: listedBytes };
}

const buildParts = (suffixes: string[]) =>
  suffixes.map((suffix) => ({ name: `${NAME}.${suffix}`, sizeBytes: 10 }));

function getExpiredNames(files: ReturnType<typeof buildFile>[], isUploadConfirmed = true) {
  const versions = groupIntoVersions(files);
  return selectExpiredVersions(versions, "abc123", { isUploadConfirmed }).map(({ name }) => name);
}

test("reads a version's details from its name", () => {
  const name = "dear-later_20270111T093005Z_abc123_30_encrypted.zip";

  expect(groupIntoVersions([{ name, sizeBytes: 30 }])).toEqual([
    {
      name,
      createdAt: "2027-01-11T09:30:05.000Z",
      journalId: "abc123",
      sizeBytes: 30,
      isEncrypted: true,
      fileNames: [name],
      isComplete: true,
    },
  ]);
});

test.each([`${NAME}.bak`, `Copy of ${NAME}`, NAME.replace("0111", "1399"), "backup.zip"])(
  "ignores the file %s",
  (name) => {
    expect(groupIntoVersions([{ name, sizeBytes: 30 }])).toEqual([]);
  },
);

test("orders parts by number", () => {
  expect(groupIntoVersions(buildParts(["003", "001", "002"]))).toMatchObject([
    { isComplete: true, fileNames: [`${NAME}.001`, `${NAME}.002`, `${NAME}.003`] },
  ]);
});

test.each([
  ["the first part is temporary", ["001.tmp", "002", "003"]],
  ["a middle part is missing", ["001", "003", "004"]],
  ["the last part is missing", ["001", "002"]],
])("a version is incomplete when %s", (_description, suffixes) => {
  expect(groupIntoVersions(buildParts(suffixes))).toMatchObject([{ isComplete: false }]);
});

test("a file of unreported size is complete", () => {
  expect(groupIntoVersions([{ name: NAME, sizeBytes: null }])).toMatchObject([
    { isComplete: true, sizeBytes: 30 },
  ]);
});

test("keeps 4 earlier versions beside the new one", () => {
  const files = [11, 12, 13, 14, 15, 16].map((day) => buildFile(day));

  expect(getExpiredNames(files)).toEqual([buildFile(12).name, buildFile(11).name]);
});

test("keeps the first version of each year when uploads are not confirmed", () => {
  const files2027 = [11, 12, 13, 14, 15, 16].map((day) => buildFile(day));
  const files2026 = [11, 12].map((day) => ({
    name: buildFile(day).name.replace("2027", "2026"),
    sizeBytes: 30,
  }));

  expect(getExpiredNames([...files2026, ...files2027], false)).toEqual([
    "dear-later_20270112T120000Z_abc123_30.zip",
    "dear-later_20260112T120000Z_abc123_30.zip",
  ]);
});

test("never expires a version of another journal", () => {
  const files = [11, 12, 13, 14, 15, 16].map((day) => buildFile(day, "fff000"));

  expect(getExpiredNames(files)).toEqual([]);
});

test("does not count a truncated version among the 5", () => {
  const truncated = buildFile(15, "abc123", 7);
  const files = [...[11, 12, 13, 14].map((day) => buildFile(day)), truncated];

  expect(getExpiredNames(files)).toEqual([truncated.name]);
});

test.each([
  [["001.tmp", "002"], "abc123", 1],
  [["001.tmp", "002"], "fff000", 0],
  [["001", "002"], "abc123", 0],
])("parts %j, seen by journal %s, hold %i abandoned uploads", (suffixes, journalId, count) => {
  const versions = groupIntoVersions(buildParts(suffixes));

  expect(selectAbandonedUploads(versions, journalId)).toHaveLength(count);
});
