import type { FileSystem } from "@/platform/fileSystem/types";

const BUFFER_LENGTH = 64 * 1024;

export type AppendText = (text: string) => Promise<void>;

/** Creates a UTF-8 file from the text that `produce` appends, and returns its size in bytes. */
export async function writeTextFile(
  fileSystem: FileSystem,
  uri: string,
  produce: (append: AppendText) => Promise<void>,
): Promise<number> {
  const writer = await fileSystem.openWriter(uri);
  const encoder = new TextEncoder();
  let buffer = "";
  let sizeBytes = 0;

  async function flushBuffer(): Promise<void> {
    const bytes = encoder.encode(buffer);
    buffer = "";
    sizeBytes += bytes.length;
    await writer.write(bytes);
  }

  try {
    await produce(async (text) => {
      if (buffer.length >= BUFFER_LENGTH) await flushBuffer();
      buffer += text;
    });
    await flushBuffer();
    return sizeBytes;
  } finally {
    await writer.close();
  }
}
