import type { FileSystem } from "@/platform/fileSystem/types";
import type { MediaAdapters } from "@/platform/media/types";

export function createTestMediaAdapters(_fileSystem: FileSystem) {
  return {} satisfies MediaAdapters;
}
