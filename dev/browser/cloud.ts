import type { CloudAdapters } from "@/platform/cloud/types";

export function createBrowserCloudAdapters(): CloudAdapters {
  return {};
}
