import type { PlaybackAdapters } from "./types";

export function createPlaybackAdapters(): PlaybackAdapters {
  return {};
}
