import { SCHEMA_VERSION } from "@/domain/backup/format";
import { parseBackupData } from "@/domain/backup/parseBackupData";
import { LETTER_KINDS, LETTER_STATES } from "@/domain/letter";

import { generateJournal } from "./generateJournal";

const SHAPE = { entryCount: 50, letterCount: 100, dayCount: 1_000 };
const TODAY = "2027-01-11";

test("generates the same records for the same seed", () => {
  expect(generateJournal(SHAPE, TODAY, 7)).toEqual(generateJournal(SHAPE, TODAY, 7));
});

test("generates different records for a different seed", () => {
  expect(generateJournal(SHAPE, TODAY, 7)).not.toEqual(generateJournal(SHAPE, TODAY, 8));
});

test("generates records that backup validation accepts unchanged", async () => {
  const records = generateJournal(SHAPE, TODAY);
  const header = { schemaVersion: SCHEMA_VERSION, exportedAt: "2027-01-11T12:00:00.000Z" };

  expect(await parseBackupData(JSON.stringify({ ...header, ...records }))).toMatchObject(records);
});

test("generates letters of every kind", () => {
  const { letters } = generateJournal(SHAPE, TODAY);

  expect(new Set(letters.map((letter) => letter.kind))).toEqual(new Set(LETTER_KINDS));
});

test("generates letters in every state", () => {
  const { letters } = generateJournal(SHAPE, TODAY);

  expect(new Set(letters.map((letter) => letter.state))).toEqual(new Set(LETTER_STATES));
});
