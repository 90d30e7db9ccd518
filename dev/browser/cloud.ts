import type { CloudAdapters } from "@/platform/cloud/types";

import { createLocalRemoteDirectory } from "../cloudDrive.fake";
import { createFakeWebDav } from "../webDav.fake";
import { browserFileSystem } from "./fileSystem";

/** CORS keeps a page from reaching a real WebDAV server, so both targets are in browser storage. */
export function createBrowserCloudAdapters(): CloudAdapters {
  const getDirectoryUri = (name: string) => browserFileSystem.getDocumentUri(`remote/${name}`);

  return {
    http: createFakeWebDav(browserFileSystem, getDirectoryUri("webdav")),
    cloudDrive: {
      provider: "icloud",
      connect: async () => ({ directoryUri: null, isOnDevice: false }),
      openDirectory: () => createLocalRemoteDirectory(browserFileSystem, getDirectoryUri("icloud")),
    },
    network: {
      getConnectionType: async () => (navigator.onLine ? "other" : "none"),
      subscribe(listener) {
        window.addEventListener("online", listener);
        return () => window.removeEventListener("online", listener);
      },
    },
  };
}
