export const ENTRY_ERROR_MESSAGES = {
  ENTRY_MOOD_REQUIRED: "Choose how you feel first.",
  ENTRY_DATE_INVALID: "Choose a day for this check-in.",
  ENTRY_DATE_IN_FUTURE: "That day hasn’t come yet. Choose today or earlier.",
  NOTE_TOO_LONG: "Keep the note to 5,000 characters.",
  TAG_NAME_REQUIRED: "Give the event a name.",
  TAG_NAME_TOO_LONG: "Keep the event name to 30 characters.",
  LOCATION_INVALID: "That place isn’t on the map. Choose it again.",
  LOCATION_PERMISSION_DENIED:
    "Dear Later can’t see your position. Allow it in Settings, or pick the place on the map.",
  LOCATION_SERVICES_OFF:
    "Location is turned off on this phone. Turn it on, or pick the place on the map.",
  LOCATION_TIMEOUT: "Finding you took too long. Try again, or pick the place on the map.",
  LOCATION_UNAVAILABLE: "Your position couldn’t be found. Try again, or pick the place on the map.",
};
