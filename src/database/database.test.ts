import fs from "node:fs";

import { deleteLetter } from "@/services/letters/deleteLetter";
import { getLetterCounts } from "@/services/letters/readLetters";

import { insertAttachments } from "./attachmentRepository";
import { openDatabase } from "./database";
import { createMediaFile, createSealedLetter } from "../../test/support/builders";
import { createTestDevice, launchServices } from "../../test/support/testDevice";

const INSERT_PREFERENCE = "INSERT INTO preferences VALUES ('key', '1')";
const SELECT_PREFERENCE = "SELECT value FROM preferences WHERE key = 'key'";

test("rolls back a transaction whose task throws", async () => {
  const { database } = await launchServices();

  const write = database.write(async (sql) => {
    await sql.run(INSERT_PREFERENCE);
    throw new Error("task failed");
  });

  await expect(write).rejects.toThrow("task failed");
  expect(await database.read((sql) => sql.getAll(SELECT_PREFERENCE))).toEqual([]);
});

test("does not let a read see an open transaction", async () => {
  const { database } = await launchServices();

  const [, rows] = await Promise.all([
    database.write(async (sql) => {
      await sql.run(INSERT_PREFERENCE);
      await sql.run("DELETE FROM preferences");
    }),
    database.read((sql) => sql.getAll(SELECT_PREFERENCE)),
  ]);

  expect(rows).toEqual([]);
});

test.each([
  [INSERT_PREFERENCE, 1],
  ["DELETE FROM letters", 0],
])("after %s, calls a subscriber %d times", async (statement, expectedCallCount) => {
  const { database } = await launchServices();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((sql) => sql.run(statement));

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test("refuses a database from a newer version without writing to it", async () => {
  const device = await launchServices();
  await device.database.read((sql) => sql.execute("PRAGMA user_version = 999"));
  await device.database.close();
  const bytesBefore = fs.readFileSync(device.databasePath);

  await expect(openDatabase(device.connectSqlite)).rejects.toMatchObject({
    code: "DATABASE_TOO_NEW",
  });

  expect(fs.readFileSync(device.databasePath).equals(bytesBefore)).toBe(true);
});

test("refuses a corrupt database without replacing it", async () => {
  const device = createTestDevice();
  const content = "not a database".repeat(100);
  fs.writeFileSync(device.databasePath, content);

  await expect(openDatabase(device.connectSqlite)).rejects.toMatchObject({
    code: "DATABASE_UNAVAILABLE",
  });

  expect(fs.readFileSync(device.databasePath, "utf8")).toBe(content);
});

test("leaves no text of a deleted letter in the database files", async () => {
  const context = await launchServices();
  const id = await createSealedLetter(context, { body: "<p>confidential</p>" });

  await deleteLetter(context, id);

  const files = [context.databasePath, `${context.databasePath}-wal`];
  expect(files.map((file) => fs.readFileSync(file, "latin1")).join()).not.toMatch(/confidential/i);
});

test("keeps the letter counts in step with the rows", async () => {
  const context = await launchServices();
  await createSealedLetter(context);
  await deleteLetter(context, await createSealedLetter(context));

  expect(await getLetterCounts(context)).toEqual({
    draft: 0,
    sealed: 1,
    unlocked: 0,
    read: 0,
    total: 1,
  });
});

describe("a sealed letter", () => {
  test.each([
    "UPDATE letters SET title = 'changed'",
    "UPDATE letters SET body = 'changed'",
    "UPDATE letters SET kind = 'mood'",
    "UPDATE letters SET unlock_date = '2000-01-01'",
    "UPDATE letters SET state = 'draft'",
    "UPDATE letters SET state = 'read'",
    "UPDATE attachments SET file_name = 'changed'",
    "DELETE FROM attachments",
  ])("refuses %s", async (statement) => {
    const context = await launchServices();
    await createSealedLetter(context, { attachments: [await createMediaFile(context)] });

    await expect(context.database.write((sql) => sql.run(statement))).rejects.toThrow(/^letter /);
  });

  test("refuses a new attachment", async () => {
    const context = await launchServices();
    const ownerId = await createSealedLetter(context);
    const attachment = { ...(await createMediaFile(context)), ownerType: "letter", ownerId };

    const write = context.database.write((sql) => insertAttachments(sql, [attachment]));

    await expect(write).rejects.toThrow(/immutable/);
  });
});
