import { screen } from "expo-router/testing-library";
import { BackHandler, Keyboard, Platform } from "react-native";

import { AppError, ERROR_MESSAGES } from "@/domain/errors";
import type { ServiceContext } from "@/services/context";
import { getLetterSummary } from "@/services/letters/readLetters";
import { getSettings } from "@/services/settings/settings";
import { redirectSystemPath } from "@/shell/redirectSystemPath";

import {
  backgroundAppUntil,
  createLockedDevice,
  launchApp,
  launchUnlockedApp,
  LOCKED_TEXT,
  unlockApp,
} from "../support/appLock";
import { createSealedLetter } from "../support/builders";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { launchServices } from "../support/testDevice";

async function getLetterState(context: ServiceContext, letterId: string) {
  return (await getLetterSummary(context, letterId))?.state;
}

describe("the setting", () => {
  test("is off by default, so nothing covers the app switcher", async () => {
    const app = await renderApp({ url: "/settings" });

    await setAppState("inactive");

    expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
    expect(app.appWindow.setSwitcherProtection).not.toHaveBeenCalled();
  });

  test("turns on after authentication and protects the app switcher", async () => {
    const app = await renderApp({ url: "/settings" });

    await pressControl("App lock", "switch");

    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
    expect(app.appWindow.setSwitcherProtection).toHaveBeenLastCalledWith(true);
  });

  test("stays off on a phone without a passcode", async () => {
    const app = await renderApp({ url: "/settings" });
    app.authenticator.authenticate.mockResolvedValue("noPasscode");

    await pressControl("App lock", "switch");

    expect(screen.getByText(ERROR_MESSAGES.LOCK_NO_PASSCODE)).toBeOnTheScreen();
    expect(await getSettings(app)).toMatchObject({ appLockOn: false });
  });

  test("stays on when the prompt to turn it off is cancelled", async () => {
    await launchUnlockedApp("/settings");

    await pressControl("App lock", "switch");

    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
  });

  test("turns off after authentication and releases the app switcher", async () => {
    const app = await launchUnlockedApp("/settings");
    app.authenticator.authenticate.mockResolvedValue("authenticated");

    await pressControl("App lock", "switch");

    expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
    expect(app.appWindow.setSwitcherProtection).toHaveBeenLastCalledWith(false);
  });
});

describe("at launch", () => {
  test("mounts no screen until authentication succeeds", async () => {
    const app = await launchApp(await createLockedDevice(), "cancelled");
    expect(screen.queryByLabelText(/Open menu/, { includeHiddenElements: true })).toBeNull();

    await unlockApp(app);

    expect(await screen.findByRole("button", { name: /Open menu/ })).toBeOnTheScreen();
  });

  test("stays locked on an error", async () => {
    await launchApp(await createLockedDevice(), new AppError("LOCK_FAILED", "not_available"));

    expect(screen.getByText(ERROR_MESSAGES.LOCK_FAILED)).toBeOnTheScreen();
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  test("opens when the biometrics and the passcode have been removed", async () => {
    await launchApp(await createLockedDevice(), "noPasscode");

    expect(await screen.findByRole("button", { name: /Open menu/ })).toBeOnTheScreen();
  });

  test("does not prompt again for the prompt's own app state changes", async () => {
    const app = await launchApp(await createLockedDevice(), "cancelled");

    await setAppState("inactive");
    await setAppState("background");
    await setAppState("active");

    expect(app.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  test("does not lock again after two minutes on Android's passcode screen", async () => {
    const app = await launchApp(await createLockedDevice(), "cancelled");
    await setAppState("background");
    app.clock.setTime("2027-01-11T12:02:00");

    await unlockApp(app);
    await setAppState("active");

    expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  });

  test("leaves Android's back button to close the app", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener").mockClear();

    await launchApp(await createLockedDevice(), "cancelled");
    platform.restore();

    expect(addListener).not.toHaveBeenCalled();
  });

  test("holds a notification tap until it is unlocked", async () => {
    const device = await createLockedDevice();
    const letterId = await createSealedLetter(device);
    device.clock.advanceDays(1);
    device.notifications.simulateTap({ screen: "letter", letterId });
    const app = await launchApp(device, "cancelled");
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();

    await unlockApp(app);

    await waitForPathname(`/letter/${letterId}`);
  });

  test("leaves a deep-linked letter unread while it is locked", async () => {
    const device = await createLockedDevice();
    const letterId = await createSealedLetter(device);
    device.clock.advanceDays(1);

    const app = await launchApp(device, "cancelled", `/letter/${letterId}`);
    await advanceTimers(5_000);
    app.unmount();

    expect(await getLetterState(await launchServices(device), letterId)).toBe("unlocked");
  });
});

describe("after the background", () => {
  test("covers the content while the app is inactive", async () => {
    await launchUnlockedApp();

    await setAppState("inactive");

    expect(screen.queryByRole("button", { name: /Open menu/ })).toBeNull();
  });

  test("stays open after exactly 60 seconds", async () => {
    const app = await launchUnlockedApp();

    await backgroundAppUntil(app, "2027-01-11T12:01:00");

    expect(screen.getByRole("button", { name: /Open menu/ })).toBeOnTheScreen();
  });

  test("locks after 61 seconds, and hides the content from screen readers", async () => {
    const app = await launchUnlockedApp();

    await backgroundAppUntil(app, "2027-01-11T12:01:01");

    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Unlock" })]);
  });

  test("locks when the clock was moved to before the departure", async () => {
    const app = await launchUnlockedApp();

    await backgroundAppUntil(app, "2027-01-11T11:59:59");

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  test("locks after 61 seconds that the clock shows as 10", async () => {
    const app = await launchUnlockedApp();
    await setAppState("background");
    await advanceTimers(61_000);
    app.clock.setTime("2027-01-11T12:00:10");

    await setAppState("active");

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  test("covers an open sheet and keeps its input", async () => {
    const app = await launchUnlockedApp("/settings");
    await pressControl("Daily reminder", "switch");
    await pressControl("Reminder time");
    await typeText("Time", "07:30");

    await backgroundAppUntil(app, "2027-01-11T13:00:00");
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
    await unlockApp(app);
    await pressControl("Done");

    expect(await getSettings(app)).toMatchObject({ reminderTime: "07:30" });
  });

  test("keeps the text of an open form", async () => {
    const app = await launchUnlockedApp("/compose");
    await typeText("Title", "Unfinished");

    await backgroundAppUntil(app, "2027-01-11T13:00:00");
    await unlockApp(app);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Unfinished");
  });

  test("dismisses the keyboard when it locks", async () => {
    const app = await launchUnlockedApp();
    const dismiss = jest.spyOn(Keyboard, "dismiss");

    await backgroundAppUntil(app, "2027-01-11T13:00:00");

    expect(dismiss).toHaveBeenCalled();
  });

  test("consumes Android's back button while it is locked", async () => {
    const app = await launchUnlockedApp();
    const platform = jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener");

    await backgroundAppUntil(app, "2027-01-11T13:00:00");
    platform.restore();

    const handleBackPress = addListener.mock.lastCall?.[1];
    expect(handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true);
  });

  test("leaves a tapped notification's letter unread until it is unlocked", async () => {
    const device = await createLockedDevice();
    const letterId = await createSealedLetter(device, { unlockDate: "2027-01-12" });
    const app = await launchApp(device, "authenticated");
    await setAppState("background");
    app.clock.setTime("2027-01-12T09:00:00");

    app.notifications.simulateTap({ screen: "letter", letterId });
    await advanceTimers();
    await setAppState("active");
    expect(await getLetterState(app, letterId)).toBe("unlocked");

    await unlockApp(app);
    await waitForPathname(`/letter/${letterId}`);
  });

  test("holds a deep link until it is unlocked", async () => {
    const app = await launchUnlockedApp();
    await backgroundAppUntil(app, "2027-01-11T13:00:00");
    const navigate = jest.fn();

    void Promise.resolve(redirectSystemPath({ path: "/review", initial: false })).then(navigate);
    await advanceTimers();
    expect(navigate).not.toHaveBeenCalled();

    await unlockApp(app);
    expect(navigate).toHaveBeenCalledWith("/review");
  });
});
