import type { CloudAdapters } from "./types";

export function createCloudAdapters(): CloudAdapters {
  return {};
}
