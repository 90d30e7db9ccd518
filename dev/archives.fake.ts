import type * as ZipJs from "@zip.js/zip.js";

import { AppError } from "@/domain/errors";
import { throwIfCancelled } from "@/domain/progress";
import type { Archives } from "@/platform/backup/types";
import type { FileSystem } from "@/platform/fileSystem/types";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

const AES_256_STRENGTH = 3;

function resolveEntryUri(directoryUri: string, path: string): string {
  const segments = path.split("/");
  if (segments.includes("..")) throw new RangeError(`path ${path} leaves the output directory`);
  return [directoryUri, ...segments.map(encodeURIComponent)].join("/");
}

/**
 * Stands in for react-native-zip-archive in the browser and in tests. zip.js shares no code with
 * jszip, so it also checks what the app writes. It holds each archive in memory.
 */
export function createFakeArchives(
  fileSystem: FileSystem,
  loadZipJs: () => Promise<typeof ZipJs>,
): Archives {
  async function readEntries(archiveUri: string): Promise<ZipJs.Entry[]> {
    const { Uint8ArrayReader, ZipReader } = await loadZipJs();
    const bytes = await readFileBytes(fileSystem, archiveUri);
    const reader = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false });
    return (await reader.getEntries()).filter(
      (entry) => !entry.directory || entry.uncompressedSize > 0,
    );
  }

  return {
    async list(archiveUri) {
      const entries = await readEntries(archiveUri).catch((cause: unknown) => {
        throw new AppError("BACKUP_TRUNCATED", `Failed to list ${archiveUri}`, { cause });
      });
      return entries.map((entry) => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    async extract(archiveUri, directoryUri, { password, signal, onProgress } = {}) {
      const { ERR_INVALID_PASSWORD, Uint8ArrayWriter } = await loadZipJs();
      try {
        const entries = await readEntries(archiveUri);
        for (const [index, entry] of entries.entries()) {
          if (signal?.aborted) break;
          if (entry.directory) continue;
          const bytes = await entry.getData(new Uint8ArrayWriter(), {
            checkSignature: true,
            ...(password !== undefined && { password }),
          });
          await writeFileBytes(fileSystem, resolveEntryUri(directoryUri, entry.filename), bytes);
          onProgress?.((index + 1) / entries.length);
        }
      } catch (cause) {
        // zip.js identifies an error only by its exported message.
        const isWrongKey = cause instanceof Error && cause.message === ERR_INVALID_PASSWORD;
        const code = isWrongKey ? "BACKUP_KEY_WRONG" : "BACKUP_CORRUPT";
        throw new AppError(code, `Failed to extract ${archiveUri}`, { cause });
      }
      throwIfCancelled(signal);
    },

    async encrypt(sourceUri, destinationUri, password, { signal, onProgress } = {}) {
      const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = await loadZipJs();
      const writer = new ZipWriter(new Uint8ArrayWriter(), {
        password,
        encryptionStrength: AES_256_STRENGTH,
        level: 0,
        useWebWorkers: false,
      });
      const fileName = decodeURIComponent(sourceUri.slice(sourceUri.lastIndexOf("/") + 1));
      await writer.add(fileName, new Uint8ArrayReader(await readFileBytes(fileSystem, sourceUri)));
      throwIfCancelled(signal);
      await writeFileBytes(fileSystem, destinationUri, await writer.close());
      onProgress?.(1);
    },
  };
}
