import { NO_FILTERS } from "@/domain/search/criteria";
import type { ServiceContext } from "@/services/context";
import { searchJournal } from "@/services/search/searchJournal";
import { getSettings, updateSettings } from "@/services/settings/settings";

import { exportZip, restoreZip } from "../support/backup";
import { storeEntries } from "../support/storedEntries";
import { launchWithLetters } from "../support/storedLetters";
import { createTestDevice, launchServices, type TestContext } from "../support/testDevice";

async function restoreOnNewDevice(source: ServiceContext): Promise<TestContext> {
  const destination = await launchServices(createTestDevice("2027-01-11T12:00:00"));
  destination.notifications.state.permission = "granted";
  await restoreZip(destination, await exportZip(source));
  return destination;
}

async function countSearchResults(context: ServiceContext, text: string): Promise<number> {
  const page = await searchJournal(context, { ...NO_FILTERS, text }, { cursor: null, limit: 30 });
  return page.items.length;
}

test.each([
  { appearance: "dark" },
  { notificationsOn: false },
  { reminderOn: true, reminderTime: "07:30" },
] as const)("restores the settings %j", async (settings) => {
  const source = await launchWithLetters([{ state: "read" }]);
  await updateSettings(source, settings);

  const destination = await restoreOnNewDevice(source);

  expect(await getSettings(destination)).toMatchObject(settings);
});

test("schedules a restored reminder at its time", async () => {
  const source = await launchWithLetters([{ state: "read" }]);
  await updateSettings(source, { reminderOn: true, reminderTime: "18:45" });

  const destination = await restoreOnNewDevice(source);

  const [firstReminder] = destination.notifications.state.scheduled.values();
  expect(firstReminder?.deliverAt).toEqual(new Date("2027-01-11T18:45:00"));
});

test("finds a restored entry by its note and its tag", async () => {
  const source = await launchServices();
  await storeEntries(source, [{ note: "One éclair", tagNames: ["Café"] }]);

  const destination = await restoreOnNewDevice(source);

  expect(await countSearchResults(destination, "eclair cafe")).toBe(1);
});

test.each([
  ["draft", 1],
  ["sealed", 0],
  ["unlocked", 0],
  ["read", 1],
] as const)("a search for the body of a restored %s letter finds %i", async (state, expected) => {
  const source = await launchWithLetters([{ state, title: "Hello", body: "<p>A heron</p>" }]);

  const destination = await restoreOnNewDevice(source);

  expect(await countSearchResults(destination, "heron")).toBe(expected);
});
