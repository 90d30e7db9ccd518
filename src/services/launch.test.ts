import { getLetterCounts, getLetterSummary } from "./letters/readLetters";
import { createSealedLetter } from "../../test/support/builders";
import { createTestDevice, launchServices } from "../../test/support/testDevice";
import { setTimeZone } from "../../test/support/timeZone";

describe.each([
  ["America/Los_Angeles", "2027-03-28T23:59:59", "2027-03-29"],
  ["Pacific/Auckland", "2026-12-31T23:59:59", "2027-01-01"],
  ["America/Santiago", "2027-09-04T23:59:59", "2027-09-05"],
])("in %s, a letter sealed at %s until %s", (timeZone, sealTime, unlockDate) => {
  async function sealAndRelaunch(elapsedMs) {
    setTimeZone(timeZone);
    const device = await launchServices(createTestDevice(sealTime));
    const id = await createSealedLetter(device, { unlockDate });
    device.clock.setTime(new Date(device.clock.now().getTime() + elapsedMs).toISOString());
    return getLetterSummary(await launchServices(device), id);
  }

  test("is sealed in the last millisecond of the day", async () => {
    expect(await sealAndRelaunch(999)).toMatchObject({ state: "sealed" });
  });

  test("is unlocked one second later", async () => {
    expect(await sealAndRelaunch(1_000)).toMatchObject({ state: "unlocked" });
  });
});

test("keeps a letter unlocked after the clock goes back", async () => {
  const device = await launchServices();
  const id = await createSealedLetter(device, { unlockDate: "2027-01-12" });
  device.clock.setTime("2027-01-12T08:00:00");
  await launchServices(device);

  device.clock.setTime("2027-01-01T08:00:00");

  expect(await getLetterSummary(await launchServices(device), id)).toMatchObject({
    state: "unlocked",
  });
});

test("unlocks all of 70 due letters, although only 50 had a notification", async () => {
  const device = await launchServices();
  for (let year = 2028; year < 2098; year++) {
    await createSealedLetter(device, { unlockDate: `${year}-01-01` });
  }

  device.clock.setTime("2098-01-01T08:00:00");

  expect(await getLetterCounts(await launchServices(device))).toMatchObject({ unlocked: 70 });
});

test("does not unlock an event letter by the date that its draft once had", async () => {
  const device = await launchServices();
  await createSealedLetter(device, { kind: "event", goalText: "Run", unlockDate: "2027-01-12" });

  device.clock.setTime("2027-02-01T08:00:00");

  expect(await getLetterCounts(await launchServices(device))).toMatchObject({ sealed: 1 });
});
