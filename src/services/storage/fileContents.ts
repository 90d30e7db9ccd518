import type { FileSystem } from "@/platform/fileSystem/types";

/** Reads a whole file into memory. The caller checks its size first. */
export async function readFileBytes(fileSystem: FileSystem, uri: string): Promise<Uint8Array> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await reader.read(0, (await fileSystem.getFileSize(uri)) ?? 0);
  } finally {
    await reader.close();
  }
}

export async function writeFileBytes(
  fileSystem: FileSystem,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileSystem.openWriter(uri);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}
