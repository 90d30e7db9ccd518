import { saveEntry } from "@/services/entries/saveEntry";
import { deleteLetter } from "@/services/letters/deleteLetter";
import { saveDraft } from "@/services/letters/drafts";
import { openLetter } from "@/services/letters/readLetters";
import { updateSettings } from "@/services/settings/settings";

import { isJournalEmpty, readBackupState } from "./backupStateRepository";
import { writeEntitlement } from "./preferenceRepository";
import { seedJournal } from "../../test/support/backup";
import { buildDraft, buildEntryInput } from "../../test/support/builders";
import { launchServices, type TestContext } from "../../test/support/testDevice";

const getState = (context: TestContext) => context.database.read(readBackupState);

test("each install has its own journalId", async () => {
  const [first, second] = [await launchServices(), await launchServices()];

  expect((await getState(first)).journalId).toMatch(/^[0-9a-f]{12}$/);
  expect((await getState(first)).journalId).not.toBe((await getState(second)).journalId);
});

test("a relaunch and an entitlement check leave the state unchanged", async () => {
  const context = await launchServices();
  await seedJournal(context);
  const expected = await getState(context);
  const lastCheckedAt = "2027-01-11T12:00:00.000Z";
  await context.database.write((sql) =>
    writeEntitlement(sql, { isMember: false, productId: null, expiresAt: null, lastCheckedAt }),
  );

  expect(await getState(await launchServices(context))).toEqual(expected);
});

test.each<[string, (context: TestContext) => Promise<unknown>]>([
  ["a new draft", (context) => saveDraft(context, buildDraft())],
  ["a first reading", (context) => openLetter(context, "unlocked")],
  ["a deletion", (context) => deleteLetter(context, "draft")],
  ["a new entry", (context) => saveEntry(context, buildEntryInput())],
  ["a setting", (context) => updateSettings(context, { lettersView: "wall" })],
])("changeCount increases after %s", async (_description, changeJournal) => {
  const context = await launchServices();
  await seedJournal(context);
  const { changeCount } = await getState(context);

  await changeJournal(context);

  expect((await getState(context)).changeCount).toBeGreaterThan(changeCount);
});

test("the journal is empty until it has a record", async () => {
  const context = await launchServices();
  expect(await context.database.read(isJournalEmpty)).toBe(true);

  await saveEntry(context, buildEntryInput());

  expect(await context.database.read(isJournalEmpty)).toBe(false);
});
