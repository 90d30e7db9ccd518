export type BackupAdapters = object;
