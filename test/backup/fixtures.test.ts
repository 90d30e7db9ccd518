import fs from "node:fs";

import { readJournal, restoreZip } from "../support/backup";
import { createTestDevice, launchServices } from "../support/testDevice";

// These files were written by release 1.0.0. Every later release must open them unchanged.
const FIXTURE_DIRECTORY = "test/fixtures";
const RECOVERY_KEY = "7K2M-9QXA-01BC-DEFG-HJKM-NPQR-STVW";

const readFixture = (name: string) => fs.readFileSync(`${FIXTURE_DIRECTORY}/${name}`);
const expectedJournal = JSON.parse(readFixture("journal-v1.json").toString());

test("restores a schemaVersion 1 backup", async () => {
  const context = await launchServices();

  await restoreZip(context, readFixture("backup-v1.zip"));

  expect(await readJournal(context)).toMatchObject(expectedJournal);
});

test("restores an encrypted schemaVersion 1 backup", async () => {
  const context = await launchServices();

  await restoreZip(context, readFixture("backup-v1-encrypted.zip"), { recoveryKey: RECOVERY_KEY });

  expect(await readJournal(context)).toMatchObject(expectedJournal);
});

test("opens the database of release 1.0.0", async () => {
  const device = createTestDevice();
  fs.writeFileSync(device.databasePath, readFixture("journal-v1.db"));

  const context = await launchServices(device);

  const attachments = expectedJournal.attachments.map((row: object) => ({ ...row, sha256: null }));
  expect(await readJournal(context)).toMatchObject({ ...expectedJournal, attachments });
});
