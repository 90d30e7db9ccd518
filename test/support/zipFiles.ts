import type * as ZipJs from "@zip.js/zip.js";

import { loadZipJs } from "./adapters/backup";

/** Returns the files of a zip by path, after verifying their checksums. */
export async function readZipFiles(bytes: Uint8Array): Promise<Map<string, Buffer>> {
  const { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } = await loadZipJs();
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    checkSignature: true,
    useWebWorkers: false,
  });
  const files = new Map<string, Buffer>();
  for (const entry of await reader.getEntries()) {
    if (entry.directory) continue;
    files.set(entry.filename, Buffer.from(await entry.getData(new Uint8ArrayWriter())));
  }
  return files;
}

/** Builds a zip with zip.js, uncompressed unless `options` say otherwise. */
export async function buildZip(
  files: Iterable<readonly [path: string, content: string | Uint8Array]>,
  options: ZipJs.ZipWriterConstructorOptions = {},
): Promise<Uint8Array> {
  const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = await loadZipJs();
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    level: 0,
    useWebWorkers: false,
    ...options,
  });
  for (const [path, content] of files) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return writer.close();
}
