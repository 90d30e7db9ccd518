import type { BackupAdapters } from "@/platform/backup/types";

import { browserFileSystem } from "./fileSystem";
import { createFakeArchives } from "../archives.fake";

const toStorageKey = (key: string) => `secure-store:${key}`;

export function createBrowserBackupAdapters(): BackupAdapters {
  return {
    // zip.js does not compile for Hermes. A dynamic import keeps it out of the phone's dev bundle.
    archives: createFakeArchives(browserFileSystem, () => import("@zip.js/zip.js")),
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
    secureStore: {
      get: async (key) => localStorage.getItem(toStorageKey(key)),
      set: async (key, value) => localStorage.setItem(toStorageKey(key), value),
      remove: async (key) => localStorage.removeItem(toStorageKey(key)),
    },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
