import type { PlaybackAdapters } from "@/platform/playback/types";

export function createBrowserPlaybackAdapters(): PlaybackAdapters {
  return {};
}
