import type { CloudAdapters, CloudDrive, ConnectionType } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";

import { createFakeWebDav } from "../../../dev/webDav.fake";
import { createMemoryDirectory } from "../cloud/memoryDirectory";

function createTestNetwork() {
  const listeners = new Set<() => void>();
  let connectionType: ConnectionType = "other";
  return {
    getConnectionType: async () => connectionType,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnectionType(type: ConnectionType): void {
      connectionType = type;
      listeners.forEach((listener) => listener());
    },
  };
}

/** A second device with the first one's `http` and `cloudDrive` sees the same remote files. */
export function createTestCloudAdapters(fileSystem: FileSystem) {
  const directory = createMemoryDirectory(fileSystem);
  const cloudDrive: CloudDrive = {
    provider: "icloud",
    connect: async () => ({ directoryUri: null, isOnDevice: false }),
    openDirectory: () => directory,
  };

  return {
    http: createFakeWebDav(fileSystem, fileSystem.getDocumentUri("../webdav")),
    cloudDrive: { ...cloudDrive, directory },
    network: createTestNetwork(),
  } satisfies Record<keyof CloudAdapters, unknown>;
}
