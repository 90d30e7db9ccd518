export type LocationAdapters = object;
