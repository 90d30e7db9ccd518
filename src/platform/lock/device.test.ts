import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Appearance, Platform } from "react-native";

import { createLockAdapters } from "./device";

jest.mock("expo-local-authentication", () => ({ authenticateAsync: jest.fn() }));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const { authenticator, appWindow } = createLockAdapters();

function mockAuthenticationError(error: LocalAuthentication.LocalAuthenticationError): void {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error });
}

afterEach(() => jest.restoreAllMocks());

test("leaves the device passcode enabled as the fallback", async () => {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticator.authenticate("Unlock")).toBe("authenticated");
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
});

test.each([
  ["ios", "user_cancel", "cancelled"],
  ["ios", "system_cancel", "cancelled"],
  ["ios", "passcode_not_set", "noPasscode"],
  ["android", "app_cancel", "cancelled"],
  ["android", "not_enrolled", "noPasscode"],
] as const)("on %s, reports %s as %s", async (platform, error, expected) => {
  jest.replaceProperty(Platform, "OS", platform);
  mockAuthenticationError(error);

  expect(await authenticator.authenticate("Unlock")).toBe(expected);
});

test.each([
  ["ios", "not_enrolled", "LOCK_FAILED"],
  ["ios", "authentication_failed", "LOCK_FAILED"],
  ["android", "not_available", "LOCK_FAILED"],
  ["android", "lockout", "LOCK_TOO_MANY_ATTEMPTS"],
] as const)("on %s, rejects %s with %s", async (platform, error, code) => {
  jest.replaceProperty(Platform, "OS", platform);
  mockAuthenticationError(error);

  await expect(authenticator.authenticate("Unlock")).rejects.toMatchObject({ code });
});

test("blurs the app switcher at full intensity on iOS", async () => {
  await appWindow.setSwitcherProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test("sets FLAG_SECURE on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await appWindow.setSwitcherProtection(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
});

test("clears the colour scheme override for the system appearance", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  appWindow.setAppearance("system");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});
