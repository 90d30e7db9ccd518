import type * as ZipJs from "@zip.js/zip.js";
import { randomFillSync } from "node:crypto";
import { createRequire } from "node:module";

import type { BackupAdapters } from "@/platform/backup/types";
import type { FileSystem } from "@/platform/fileSystem/types";

import { createFakeArchives } from "../../../dev/archives.fake";

/** Loads zip.js on first use, since most tests open no archive. */
export async function loadZipJs(): Promise<typeof ZipJs> {
  return createRequire(`${process.cwd()}/package.json`)("@zip.js/zip.js");
}

export function createTestBackupAdapters(fileSystem: FileSystem) {
  const secrets = new Map<string, string>();
  const keepAwake = {
    isActive: false,
    activate: async () => void (keepAwake.isActive = true),
    deactivate: async () => void (keepAwake.isActive = false),
  };

  return {
    archives: createFakeArchives(fileSystem, loadZipJs),
    keepAwake,
    secureStore: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    getRandomBytes: (byteCount): Uint8Array => randomFillSync(new Uint8Array(byteCount)),
  } satisfies BackupAdapters;
}
