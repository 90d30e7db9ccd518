export const SETTINGS_ERROR_MESSAGES = {
  LOCK_FAILED: "Your phone couldn’t confirm it’s you. Please try again.",
  LOCK_TOO_MANY_ATTEMPTS: "Too many attempts. Wait a moment, then try again.",
  LOCK_NO_PASSCODE: "Set a passcode in your phone’s settings first. App lock uses it.",
};
