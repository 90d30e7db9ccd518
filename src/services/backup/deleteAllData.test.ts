import fs from "node:fs";

import { readBackupState } from "@/database/backupStateRepository";
import { readEntitlement, writeEntitlement } from "@/database/preferenceRepository";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { DEFAULT_SETTINGS } from "@/domain/settings";

import { deleteAllData } from "./deleteAllData";
import { runExclusiveOperation } from "./exclusiveOperation";
import {
  listMediaFiles,
  listTemporaryDirectories,
  readJournal,
  seedJournal,
} from "../../../test/support/backup";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { requestNotificationPermission } from "../notifications/reconcileNotifications";
import { getSettings, updateSettings } from "../settings/settings";
import { createTemporaryDirectory } from "../storage/temporaryFiles";

let context: TestContext;

beforeEach(async () => {
  context = await launchServices();
  await seedJournal(context);
});

const runDeletion = () =>
  runExclusiveOperation(context, (operation) => deleteAllData(context, operation));

test("leaves the journal of a fresh install", async () => {
  await runDeletion();

  expect(await readJournal(context)).toEqual(await readJournal(await launchServices()));
});

test("removes the media and the temporary files", async () => {
  await createTemporaryDirectory(context);

  await runDeletion();

  expect(await listMediaFiles(context)).toEqual([]);
  expect(await listTemporaryDirectories(context)).toEqual([]);
});

test("leaves no text in the database files", async () => {
  await runDeletion();

  for (const path of [context.databasePath, `${context.databasePath}-wal`]) {
    expect(fs.readFileSync(path).includes("Sealed first")).toBe(false);
  }
});

test("cancels the notifications", async () => {
  await updateSettings(context, { reminderOn: true });
  await requestNotificationPermission(context);
  expect(await context.notifications.listScheduledIds()).not.toEqual([]);

  await runDeletion();

  expect(await context.notifications.listScheduledIds()).toEqual([]);
});

test.each(Object.values(SECRET_KEYS))("removes the secret %s", async (key) => {
  await context.secureStore.set(key, "value");

  await runDeletion();

  expect(await context.secureStore.get(key)).toBeNull();
});

test("removes the backup targets", async () => {
  const { database } = context;
  await database.write((sql) => sql.run("INSERT INTO backup_targets VALUES ('webdav', '{}')"));

  await runDeletion();

  expect(await database.read((sql) => sql.getAll("SELECT * FROM backup_targets"))).toEqual([]);
});

test("generates a new journalId, so that retention spares the earlier backups", async () => {
  const { journalId } = await context.database.read(readBackupState);

  await runDeletion();

  expect((await context.database.read(readBackupState)).journalId).not.toBe(journalId);
});

test("keeps the entitlement", async () => {
  const lastCheckedAt = "2027-01-11T12:00:00.000Z";
  const entitlement = { isMember: true, productId: "yearly", expiresAt: null, lastCheckedAt };
  await context.database.write((sql) => writeEntitlement(sql, entitlement));

  await runDeletion();

  expect(await context.database.read(readEntitlement)).toEqual(entitlement);
});

test("keeps the app lock", async () => {
  await updateSettings(context, { appLockOn: true });

  await runDeletion();

  expect(await getSettings(context)).toEqual({ ...DEFAULT_SETTINGS, appLockOn: true });
});

test("reports a secret that cannot be removed, and still removes the media", async () => {
  jest.spyOn(context.secureStore, "remove").mockRejectedValue(new Error("Keystore failed"));

  await expect(runDeletion()).rejects.toMatchObject({ code: "DELETE_INCOMPLETE" });
  expect(await listMediaFiles(context)).toEqual([]);
});
