import { ATTACHMENT_ERROR_MESSAGES } from "./errorMessages/attachments";
import { BACKUP_ERROR_MESSAGES } from "./errorMessages/backup";
import { CLOUD_ERROR_MESSAGES } from "./errorMessages/cloud";
import { ENTRY_ERROR_MESSAGES } from "./errorMessages/entries";
import { IMPORT_ERROR_MESSAGES } from "./errorMessages/import";
import { LETTER_ERROR_MESSAGES } from "./errorMessages/letters";
import { MEMBERSHIP_ERROR_MESSAGES } from "./errorMessages/membership";
import { SETTINGS_ERROR_MESSAGES } from "./errorMessages/settings";
import { STORAGE_ERROR_MESSAGES } from "./errorMessages/storage";

/** The user-facing message of each error code. */
export const ERROR_MESSAGES = {
  UNEXPECTED: "Something went wrong. Please try again.",
  ...ATTACHMENT_ERROR_MESSAGES,
  ...BACKUP_ERROR_MESSAGES,
  ...CLOUD_ERROR_MESSAGES,
  ...ENTRY_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
  ...LETTER_ERROR_MESSAGES,
  ...MEMBERSHIP_ERROR_MESSAGES,
  ...SETTINGS_ERROR_MESSAGES,
  ...STORAGE_ERROR_MESSAGES,
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** An anticipated failure. `message` is technical and never holds the user's text. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "UNEXPECTED";
}

/** Returns the user-facing message for `error`. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

export function toError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}
