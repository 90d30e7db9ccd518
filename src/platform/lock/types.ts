export type LockAdapters = object;
