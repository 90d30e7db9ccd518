import type { LocationAdapters } from "@/platform/location/types";

export function createTestLocationAdapters() {
  return {} satisfies LocationAdapters;
}
