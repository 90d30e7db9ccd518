import type { CloudAdapters } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";

export function createTestCloudAdapters(_fileSystem: FileSystem) {
  return {} satisfies CloudAdapters;
}
