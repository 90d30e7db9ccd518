import { randomUUID } from "node:crypto";

import type { Documents, PickedDocument, PickedFile } from "@/platform/documents/types";
import type { FileSystem } from "@/platform/fileSystem/types";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export function createTestDocuments(fileSystem: FileSystem) {
  const queuedDocuments: (PickedDocument & PickedFile)[] = [];
  const sharedFiles: SharedFile[] = [];

  const documents: Documents = {
    pick: async () => queuedDocuments.shift() ?? null,
    pickInPlace: async () => queuedDocuments.shift() ?? null,
    async share(uri, mimeType) {
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
      sharedFiles.push({ name, mimeType, bytes: await readFileBytes(fileSystem, uri) });
    },
  };

  /** Sets the file that the next `pick` returns. With none queued, the user cancels. */
  async function queuePick(
    name: string,
    bytes: Uint8Array,
    overrides: Partial<PickedDocument & PickedFile> = {},
  ): Promise<void> {
    const uri = fileSystem.getCacheUri(`picker/${randomUUID()}`);
    await writeFileBytes(fileSystem, uri, bytes);
    queuedDocuments.push({
      uri,
      isCopy: true,
      name,
      mimeType: null,
      sizeBytes: bytes.length,
      ...overrides,
    });
  }

  return { ...documents, queuePick, sharedFiles };
}
