import type { LocationAdapters } from "@/platform/location/types";

export function createBrowserLocationAdapters(): LocationAdapters {
  return {};
}
