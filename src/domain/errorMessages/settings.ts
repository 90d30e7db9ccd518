export const SETTINGS_ERROR_MESSAGES = {};
