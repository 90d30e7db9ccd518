import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Appearance, Platform } from "react-native";

import { AppError } from "@/domain/errors";

import type { AppWindow, Authenticator, LockAdapters } from "./types";

const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel", "timeout"];
const MAX_BLUR_INTENSITY = 1;

const authenticator: Authenticator = {
  hasPasscode: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage });
    if (result.success) return "authenticated";
    if (CANCELLATION_ERRORS.includes(result.error)) return "cancelled";

    // On iOS, "not_enrolled" refers to biometrics only, and a passcode may still be set.
    const noPasscodeError = Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";
    if (result.error === noPasscodeError) return "noPasscode";

    const code = result.error === "lockout" ? "LOCK_TOO_MANY_ATTEMPTS" : "LOCK_FAILED";
    throw new AppError(code, `authenticateAsync returned error "${result.error}"`);
  },
};

const appWindow: AppWindow = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  },

  setSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android captures the thumbnail before JavaScript can draw a cover. FLAG_SECURE blanks it.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};

export function createLockAdapters(): LockAdapters {
  return { authenticator, appWindow, getMonotonicTimeMs: () => performance.now() };
}
