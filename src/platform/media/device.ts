import type { MediaAdapters } from "./types";

export function createMediaAdapters(): MediaAdapters {
  return {};
}
