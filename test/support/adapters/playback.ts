import type { PlaybackAdapters } from "@/platform/playback/types";
import type { FileSystem } from "@/platform/fileSystem/types";

export function createTestPlaybackAdapters(_fileSystem: FileSystem) {
  return {} satisfies PlaybackAdapters;
}
