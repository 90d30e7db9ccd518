import { screen } from "expo-router/testing-library";

import { getLetterSummary } from "@/services/letters/readLetters";

import { createSealedLetter } from "../support/builders";
import { advanceTimers, pressControl, renderApp, setAppState } from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";
import { setTimeZone } from "../support/timeZone";

test("shows an error with Retry when the database cannot be opened", async () => {
  const device = createTestDevice();
  jest.spyOn(device, "connectSqlite").mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
  await renderApp({ device });
  expect(screen.getByText(/Nothing has been changed or deleted/)).toBeOnTheScreen();

  await pressControl("Retry");

  expect(await screen.findByRole("button", { name: /Open menu/ })).toBeOnTheScreen();
});

test("asks for an update when the database is from a newer version", async () => {
  const device = await launchServices();
  await device.database.read((sql) => sql.execute("PRAGMA user_version = 999"));

  await renderApp({ device });

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test("unlocks a date letter at midnight while the app stays open", async () => {
  setTimeZone("America/Los_Angeles");
  const app = await renderApp({ device: createTestDevice("2027-03-28T23:59:59") });
  const id = await createSealedLetter(app, { unlockDate: "2027-03-29" });

  app.clock.setTime("2027-03-29T00:00:00");
  await advanceTimers(1_000);

  expect(await getLetterSummary(app, id)).toMatchObject({ state: "unlocked" });
});

test("unlocks a date letter on return to the foreground", async () => {
  const app = await renderApp();
  const id = await createSealedLetter(app, { unlockDate: "2027-01-12" });
  await setAppState("background");

  app.clock.setTime("2027-01-12T08:00:00");
  await setAppState("active");

  expect(await getLetterSummary(app, id)).toMatchObject({ state: "unlocked" });
});

test("moves a notification to 09:00 in the new time zone", async () => {
  const device = await launchServices();
  device.notifications.state.permission = "granted";
  await createSealedLetter(device, { unlockDate: "2027-02-01" });
  await renderApp({ device });

  setTimeZone("America/Los_Angeles");
  await advanceTimers(60_000);

  expect([...device.notifications.state.scheduled.values()]).toMatchObject([
    { deliverAt: new Date("2027-02-01T17:00:00Z") },
  ]);
});

test("lists the eight sections in the drawer", async () => {
  await renderApp();

  await pressControl(/Open menu/);

  expect(screen.getAllByRole("link").map((link) => link.props.accessibilityLabel)).toEqual([
    "Home",
    "Letters",
    "Review",
    "Calendar",
    "Timeline",
    "Backup",
    "Membership",
    "Settings",
  ]);
});
