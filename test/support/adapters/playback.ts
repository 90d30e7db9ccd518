import type { FileSystem } from "@/platform/fileSystem/types";
import type { PlaybackAdapters } from "@/platform/playback/types";

export function createTestPlaybackAdapters(_fileSystem: FileSystem) {
  return {} satisfies PlaybackAdapters;
}
