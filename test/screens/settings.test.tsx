import { act, screen } from "expo-router/testing-library";

import { saveEntry } from "@/services/entries/saveEntry";
import { updateSettings } from "@/services/settings/settings";
import { COLORS } from "@/theme/tokens";

import { buildEntryInput, createSealedLetter } from "../support/builders";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { createTestDevice, launchServices, type TestDevice } from "../support/testDevice";

function listDeliveryTimes({ notifications }: TestDevice): Date[] {
  return [...notifications.state.scheduled.values()].map(({ deliverAt }) => deliverAt);
}

function renderSettings(permission: TestDevice["notifications"]["state"]["permission"]) {
  const device = createTestDevice("2027-01-11T12:00:00");
  device.notifications.state.permission = permission;
  return renderApp({ url: "/settings", device });
}

describe("unlock notifications", () => {
  test("cancels them when turned off and schedules them when turned on", async () => {
    const app = await renderSettings("granted");
    await act(() => createSealedLetter(app, { unlockDate: "2027-02-01" }));

    await pressControl("Unlock notifications", "switch");
    expect(listDeliveryTimes(app)).toEqual([]);

    await pressControl("Unlock notifications", "switch");
    expect(listDeliveryTimes(app)).toEqual([new Date("2027-02-01T09:00:00")]);
  });

  test("links to system settings when the permission is denied", async () => {
    const app = await renderSettings("denied");

    await pressControl("Open system settings");

    expect(app.system.openSettings).toHaveBeenCalled();
  });

  test("removes the warning on return from system settings with the permission", async () => {
    const app = await renderSettings("denied");
    expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
    app.notifications.state.permission = "granted";

    await setAppState("active");

    expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  });

  test("schedules existing letters once the permission is requested and granted", async () => {
    const app = await renderSettings("requestable");
    await act(() => createSealedLetter(app, { unlockDate: "2027-02-01" }));

    await pressControl("Allow notifications");

    expect(listDeliveryTimes(app)).toEqual([new Date("2027-02-01T09:00:00")]);
  });
});

describe("daily reminder", () => {
  test("is off by default", async () => {
    const app = await renderSettings("granted");

    expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
    expect(listDeliveryTimes(app)).toEqual([]);
  });

  test("asks for the permission and starts at 20:00 today when turned on", async () => {
    const app = await renderSettings("requestable");

    await pressControl("Daily reminder", "switch");

    expect(listDeliveryTimes(app)[0]).toEqual(new Date("2027-01-11T20:00:00"));
  });

  test("shows a warning when the permission prompt is denied", async () => {
    const app = await renderSettings("requestable");
    app.notifications.state.promptAnswer = "denied";

    await pressControl("Daily reminder", "switch");

    expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  });

  test("moves to the chosen time", async () => {
    const app = await renderSettings("granted");
    await pressControl("Daily reminder", "switch");

    await pressControl("Reminder time");
    await typeText("Time", "07:30");
    await pressControl("Done");

    expect(screen.getByText("07:30")).toBeOnTheScreen();
    expect(listDeliveryTimes(app)[0]).toEqual(new Date("2027-01-12T07:30:00"));
  });

  test("skips today once today has an entry", async () => {
    const app = await renderSettings("granted");
    await pressControl("Daily reminder", "switch");

    await act(() => saveEntry(app, buildEntryInput({ date: "2027-01-11" })));
    await advanceTimers();

    expect(listDeliveryTimes(app)[0]).toEqual(new Date("2027-01-12T20:00:00"));
  });
});

describe("appearance", () => {
  test("applies Dark to the screens and to the native window", async () => {
    const app = await renderSettings("granted");

    await pressControl("Dark", "radio");

    expect(screen.getByText("App lock")).toHaveStyle({ color: COLORS.dark.textPrimary });
    expect(app.appWindow.setAppearance).toHaveBeenLastCalledWith("dark");
  });

  test("follows the system again after System is chosen", async () => {
    const app = await renderSettings("granted");
    await pressControl("Dark", "radio");

    await pressControl("System", "radio");

    expect(screen.getByText("App lock")).toHaveStyle({ color: COLORS.light.textPrimary });
    expect(app.appWindow.setAppearance).toHaveBeenLastCalledWith("system");
  });

  test("launches in the stored appearance", async () => {
    const device = await launchServices();
    await updateSettings(device, { appearance: "dark" });

    await renderApp({ url: "/settings", device });

    expect(screen.getByText("App lock")).toHaveStyle({ color: COLORS.dark.textPrimary });
  });
});

test("opens the Privacy page", async () => {
  await renderSettings("granted");

  await pressControl("Privacy");

  expect(await screen.findByText("No analytics, no server")).toBeOnTheScreen();
});

test("opens the Daylio import", async () => {
  await renderSettings("granted");

  await pressControl("Import from Daylio");

  await waitForPathname("/import");
});
