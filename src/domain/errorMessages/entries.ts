export const ENTRY_ERROR_MESSAGES = {};
