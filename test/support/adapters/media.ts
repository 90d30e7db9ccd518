import type { MediaAdapters } from "@/platform/media/types";
import type { FileSystem } from "@/platform/fileSystem/types";

export function createTestMediaAdapters(_fileSystem: FileSystem) {
  return {} satisfies MediaAdapters;
}
