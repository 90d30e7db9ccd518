export const IMPORT_ERROR_MESSAGES = {};
