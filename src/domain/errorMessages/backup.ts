export const BACKUP_ERROR_MESSAGES = {
  CANCELLED: "Cancelled. Nothing was changed.",
  BACKUP_BUSY: "A backup or restore is still running. Try again when it has finished.",
  BACKUP_FILE_UNREADABLE: "One of your attachments couldn’t be read. Please try again.",
  BACKUP_ENCRYPTION_FAILED: "The backup couldn’t be encrypted. Free up some space, then try again.",
  JOURNAL_CHANGED: "Your journal changed while it was being packed. Please try again.",
  JOURNAL_TOO_LARGE:
    "Your journal holds over 100 MB of text, more than a backup can restore, so none was made. You can still save a readable copy from Settings.",
  BACKUP_NOT_ZIP: "This file isn’t a zip. Choose a backup made by Dear Later.",
  BACKUP_IS_CSV:
    "This is a CSV file, not a backup. To bring in Daylio entries, use Import from Daylio in Settings.",
  BACKUP_IS_READABLE_EXPORT:
    "This is a readable copy of a journal, which can’t be restored. Choose a backup made on the Backup screen.",
  BACKUP_DATA_MISSING: "This zip isn’t a Dear Later backup.",
  BACKUP_TRUNCATED: "This backup is incomplete. Copy or download it again, or choose another one.",
  BACKUP_CORRUPT: "This backup is damaged and can’t be restored. Choose another one.",
  BACKUP_TOO_NEW:
    "This backup was made by a newer version of Dear Later. Update the app to restore it.",
  BACKUP_TOO_LARGE: "This backup holds over 100 MB of text, which is more than can be restored.",
  BACKUP_KEY_REQUIRED: "This backup is encrypted. Enter its recovery key.",
  BACKUP_KEY_WRONG: "That recovery key doesn’t open this backup. Check it and try again.",
  DELETE_INCOMPLETE:
    "Your letters and check-ins are deleted, but some files or passwords remain. Delete all data again to finish.",
};
