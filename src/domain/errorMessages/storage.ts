export const STORAGE_ERROR_MESSAGES = {
  STORAGE_FULL: "Your phone is almost out of space. Free some up, then try again.",
  DATABASE_UNAVAILABLE: "Your journal couldn’t be opened. Nothing has been changed or deleted.",
  DATABASE_TOO_NEW:
    "Your journal was saved by a newer version of Dear Later. Update the app to open it.",
  SHARING_UNAVAILABLE: "Sharing isn’t available on this phone.",
};
