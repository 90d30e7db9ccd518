import type { LocationAdapters } from "./types";

export function createLocationAdapters(): LocationAdapters {
  return {};
}
