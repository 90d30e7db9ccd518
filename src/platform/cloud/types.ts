export type CloudAdapters = object;
