import type { MediaAdapters } from "@/platform/media/types";

export function createBrowserMediaAdapters(): MediaAdapters {
  return {};
}
