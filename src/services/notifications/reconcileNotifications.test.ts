import { addToDate } from "@/domain/dates";

import { reconcileNotifications, requestNotificationPermission } from "./reconcileNotifications";
import { createSealedLetter } from "../../../test/support/builders";
import { createTestDevice, launchServices } from "../../../test/support/testDevice";
import { setTimeZone } from "../../../test/support/timeZone";
import { deleteLetter } from "../letters/deleteLetter";
import { openLetter } from "../letters/readLetters";
import { unlockDueLetters } from "../letters/unlockLetters";
import { updateSettings } from "../settings/settings";

async function launchWithPermission(time = "2027-01-11T12:00:00") {
  const context = await launchServices(createTestDevice(time));
  context.notifications.state.permission = "granted";
  return context;
}

async function getReconciledSchedule(context) {
  await reconcileNotifications(context);
  return [...context.notifications.state.scheduled.values()];
}

async function sealDailyLetters(context, letterCount) {
  for (let dayCount = letterCount; dayCount > 0; dayCount--) {
    await createSealedLetter(context, { unlockDate: addToDate("2027-01-11", dayCount, "day") });
  }
}

async function createLetterUnlockedAtMidnight(context) {
  const id = await createSealedLetter(context, { unlockDate: "2027-01-12" });
  await reconcileNotifications(context);
  context.clock.setTime("2027-01-12T00:00:00");
  await unlockDueLetters(context);
  return id;
}

test("schedules 09:00 local time on the day that the clocks change", async () => {
  setTimeZone("America/Los_Angeles");
  const context = await launchWithPermission();
  const letterId = await createSealedLetter(context, { unlockDate: "2027-03-14" });

  expect(await getReconciledSchedule(context)).toMatchObject([
    { deliverAt: new Date("2027-03-14T16:00:00Z"), target: { screen: "letter", letterId } },
  ]);
});

test("schedules the nearest 50 of 70 dates", async () => {
  const context = await launchWithPermission();
  await sealDailyLetters(context, 70);

  const schedule = await getReconciledSchedule(context);

  expect(schedule).toHaveLength(50);
  expect(schedule.at(-1).deliverAt).toEqual(new Date("2027-03-02T09:00:00Z"));
});

test("stays within 64 notifications with the daily reminder on", async () => {
  const context = await launchWithPermission();
  await sealDailyLetters(context, 70);
  await updateSettings(context, { reminderOn: true });

  expect(await getReconciledSchedule(context)).toHaveLength(64);
});

test("replaces a letter's notification with one for Review when a second shares its date", async () => {
  const context = await launchWithPermission();
  await createSealedLetter(context, { unlockDate: "2027-02-01" });
  await reconcileNotifications(context);

  await createSealedLetter(context, { unlockDate: "2027-02-01" });

  expect(await getReconciledSchedule(context)).toMatchObject([
    { title: "2 letters have arrived", target: { screen: "review" } },
  ]);
});

test("puts no title or body of a letter in a notification", async () => {
  const context = await launchWithPermission();
  await createSealedLetter(context, { title: "Secret title", body: "<p>Secret body</p>" });

  const [notification] = await getReconciledSchedule(context);

  expect(JSON.stringify(notification)).not.toContain("Secret");
});

test("keeps the 09:00 notification of a letter that unlocked at midnight", async () => {
  const context = await launchWithPermission();
  await createLetterUnlockedAtMidnight(context);

  expect(await getReconciledSchedule(context)).toHaveLength(1);
});

test("cancels the notification of a letter that is read before 09:00", async () => {
  const context = await launchWithPermission();
  await openLetter(context, await createLetterUnlockedAtMidnight(context));

  expect(await getReconciledSchedule(context)).toEqual([]);
});

test("cancels the notification of a deleted letter", async () => {
  const context = await launchWithPermission();
  await deleteLetter(context, await createLetterUnlockedAtMidnight(context));

  expect(await getReconciledSchedule(context)).toEqual([]);
});

test("schedules nothing for today once 09:00 has passed", async () => {
  const context = await launchWithPermission();
  await createLetterUnlockedAtMidnight(context);

  context.clock.setTime("2027-01-12T09:00:00");

  expect(await getReconciledSchedule(context)).toEqual([]);
});

test("cancels unlock notifications when they are turned off", async () => {
  const context = await launchWithPermission();
  await createSealedLetter(context);
  await reconcileNotifications(context);

  await updateSettings(context, { notificationsOn: false });

  expect(await getReconciledSchedule(context)).toEqual([]);
});

test("schedules existing letters once the permission is granted", async () => {
  const context = await launchServices();
  await createSealedLetter(context);

  await requestNotificationPermission(context);

  expect(context.notifications.state.scheduled.size).toBe(1);
});

test("schedules nothing when the permission is denied", async () => {
  const context = await launchServices();
  context.notifications.state.promptAnswer = "denied";
  await createSealedLetter(context);

  await requestNotificationPermission(context);

  expect(await getReconciledSchedule(context)).toEqual([]);
});
