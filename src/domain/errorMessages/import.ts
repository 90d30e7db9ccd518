export const IMPORT_ERROR_MESSAGES = {
  IMPORT_FILE_TOO_LARGE:
    "This file is over 50 MB. Split it into smaller files and import each one.",
  IMPORT_TOO_MANY_ROWS:
    "This file has more than 200,000 rows. Split it into smaller files and import each one.",
  IMPORT_FILE_EMPTY: "This file has no entries in it. Export your entries from Daylio again.",
  IMPORT_NOT_UTF8:
    "This file isn’t UTF-8 text. Choose the CSV as Daylio exported it, or save it from your spreadsheet as “CSV UTF-8”.",
  IMPORT_DATE_COLUMN_MISSING:
    "This file has no “full_date” column. Export a new CSV from the current version of Daylio.",
  IMPORT_COLUMNS_INVALID:
    "This file needs exactly one column each for “full_date”, “time”, “mood”, “activities” and “note”. Export a new CSV from Daylio.",
  IMPORT_MOOD_UNMAPPED: "Choose a mood for each of your Daylio moods first.",
  EXPORT_JOURNAL_EMPTY: "There’s nothing to export yet. Write a letter or check in first.",
};
