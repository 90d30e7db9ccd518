import fs from "node:fs";

import { LETTER_STATES } from "@/domain/letter";

import { deleteLetter } from "./deleteLetter";
import { getLetterCounts, getLetterSummary } from "./readLetters";
import { createMediaFile, createSealedLetter } from "../../../test/support/builders";
import { launchWithLetters } from "../../../test/support/storedLetters";
import { launchServices } from "../../../test/support/testDevice";

test.each(LETTER_STATES)("deletes a letter with state %s", async (state) => {
  const context = await launchWithLetters([{ id: "a", state }]);

  await deleteLetter(context, "a");

  expect(await getLetterSummary(context, "a")).toBeNull();
  expect(await getLetterCounts(context)).toMatchObject({ [state]: 0, total: 0 });
});

test("removes the media files of the deleted letter only", async () => {
  const context = await launchServices();
  const deletedFile = await createMediaFile(context);
  const keptFile = await createMediaFile(context);
  const id = await createSealedLetter(context, { attachments: [deletedFile] });
  await createSealedLetter(context, { attachments: [keptFile] });

  await deleteLetter(context, id);

  expect(fs.existsSync(new URL(context.fileSystem.getDocumentUri(deletedFile.localUri)))).toBe(
    false,
  );
  expect(fs.existsSync(new URL(context.fileSystem.getDocumentUri(keptFile.localUri)))).toBe(true);
});

test("keeps the letter and its media when the transaction fails", async () => {
  const context = await launchServices();
  const file = await createMediaFile(context);
  const id = await createSealedLetter(context, { attachments: [file] });
  await context.database.write((sql) =>
    sql.execute(`CREATE TRIGGER fail_deletion BEFORE DELETE ON attachments
                 BEGIN SELECT RAISE(ABORT, 'injected failure'); END`),
  );

  await expect(deleteLetter(context, id)).rejects.toBeDefined();

  expect(await getLetterSummary(context, id)).not.toBeNull();
  expect(fs.existsSync(new URL(context.fileSystem.getDocumentUri(file.localUri)))).toBe(true);
});

test("keeps a sealed reply to the deleted letter", async () => {
  const context = await launchWithLetters([
    { id: "original", state: "read" },
    { id: "reply", state: "sealed", replyToId: "original" },
  ]);

  await deleteLetter(context, "original");

  expect(await getLetterSummary(context, "reply")).toMatchObject({ replyToId: null });
});

test("leaves no text of the deleted letter in the database files", async () => {
  const context = await launchServices();
  const id = await createSealedLetter(context, { body: "<p>a private sentence</p>" });

  await deleteLetter(context, id);

  const contents = [context.databasePath, `${context.databasePath}-wal`]
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, "latin1"));
  expect(contents.join()).not.toMatch(/a private sentence/i);
});
