export const MAX_LETTER_TITLE_LENGTH = 80;
/** Applies to the stored HTML, markup included. */
export const MAX_LETTER_BODY_LENGTH = 50_000;
export const MAX_GOAL_LENGTH = 200;

export const MAX_NOTE_LENGTH = 5_000;
export const MAX_TAG_NAME_LENGTH = 30;

/** Applies to an entry, and to a non-member's letter. */
export const MAX_PHOTO_COUNT = 9;
export const MAX_MEMBER_ATTACHMENT_COUNT = 20;
export const MAX_ATTACHMENT_BYTES = 200_000_000;
export const MAX_RECORDING_SECONDS = 30 * 60;

/** Free space that every save leaves for the database and its write-ahead log. */
export const RESERVED_STORAGE_BYTES = 5_000_000;
