import sumBy from "lodash/sumBy";

import { AppError } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";
import type { FileSystem, FileWriter } from "@/platform/fileSystem/types";

import { createCheckpoint } from "./checkpoint";
import { encodeEndRecords, MAX_UINT32, setLocalHeaderOffset } from "./zip64";
import { createZipEncoder } from "./zipEncoder";
import type { ServiceContext } from "../context";

const CHUNK_BYTES = 256 * 1024;

export interface FileEntry {
  path: string;
  fileUri: string;
  /** Exactly this many bytes are read. */
  sizeBytes: number;
}

interface BytesEntry {
  path: string;
  /** Called once, when the entry is written. Encode text first: jszip corrupts long strings. */
  getBytes(): Uint8Array | Promise<Uint8Array>;
}

export type ZipEntry = FileEntry | BytesEntry;

type ChunkHandler = (bytes: Uint8Array) => Promise<void>;

/** The share of an entry in the progress. The constant stands for the cost of opening it. */
function getEntryWeight(entry: ZipEntry): number {
  return 16 * 1024 + ("sizeBytes" in entry ? entry.sizeBytes : 0);
}

function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  for (const [index, entry] of entries.entries()) {
    if (entriesByPath.has(entry.path)) throw new RangeError(`entries[${index}] repeats a path`);
    if ("sizeBytes" in entry && entry.sizeBytes >= MAX_UINT32) {
      throw new RangeError(`entries[${index}].sizeBytes ${entry.sizeBytes} is 4 GiB or more`);
    }
    entriesByPath.set(entry.path, entry);
  }
  return entriesByPath;
}

async function readFileEntry(fileSystem: FileSystem, entry: FileEntry, onChunk: ChunkHandler) {
  const { fileUri, sizeBytes } = entry;
  function throwUnreadable(cause?: unknown): never {
    const message = `Failed to read sizeBytes ${sizeBytes} from fileUri ${fileUri}`;
    throw new AppError("BACKUP_FILE_UNREADABLE", message, { cause });
  }

  const reader = await fileSystem.openReader(fileUri).catch(throwUnreadable);
  try {
    for (let offset = 0; offset < sizeBytes;) {
      const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
      const bytes = await reader.read(offset, length).catch(throwUnreadable);
      if (bytes.length === 0) throwUnreadable();
      offset += bytes.length;
      await onChunk(bytes);
    }
  } finally {
    await reader.close();
  }
}

async function readBytesEntry(entry: BytesEntry, onChunk: ChunkHandler) {
  const bytes = await entry.getBytes();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await onChunk(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
}

async function encodeEntries(
  { clock, fileSystem }: ServiceContext,
  writer: FileWriter,
  entries: readonly ZipEntry[],
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const entriesByPath = indexEntries(entries);
  const encoder = createZipEncoder([...entriesByPath.keys()], clock.now());
  const passCheckpoint = createCheckpoint(signal);
  const totalWeight = sumBy(entries, getEntryWeight);
  const offsetsByPath = new Map<string, number>();
  const trailingRecords: Uint8Array[] = [];
  let writtenByteCount = 0;
  let completedWeight = 0;

  async function writeChunk(bytes: Uint8Array): Promise<void> {
    await passCheckpoint();
    await writer.write(bytes);
    writtenByteCount += bytes.length;
  }

  async function writeOutput(): Promise<void> {
    for (const { path, bytes } of encoder.takeOutput()) {
      if (path === null) {
        trailingRecords.push(bytes);
        continue;
      }
      if (!offsetsByPath.has(path)) offsetsByPath.set(path, writtenByteCount);
      await writeChunk(bytes);
    }
  }

  for (let input = await encoder.nextInput(); input; input = await encoder.nextInput()) {
    const entry = entriesByPath.get(input.path);
    if (!entry) throw new RangeError("jszip requested a path that is not in entries");
    const { write: writeInput } = input;
    const endWeight = completedWeight + getEntryWeight(entry);
    const onChunk: ChunkHandler = async (bytes) => {
      writeInput(bytes);
      await writeOutput();
      completedWeight = Math.min(completedWeight + bytes.length, endWeight);
      onProgress?.(completedWeight / totalWeight);
    };
    await ("fileUri" in entry
      ? readFileEntry(fileSystem, entry, onChunk)
      : readBytesEntry(entry, onChunk));
    input.end();
    await writeOutput();
    completedWeight = endWeight;
  }

  // jszip emits one record per entry, then an end record, which `encodeEndRecords` replaces.
  const offsets = [...offsetsByPath.values()];
  const offset = writtenByteCount;
  for (const [index, record] of trailingRecords.slice(0, offsets.length).entries()) {
    await writeChunk(setLocalHeaderOffset(record, offsets[index] ?? 0));
  }
  const sizeBytes = writtenByteCount - offset;
  await writeChunk(encodeEndRecords({ entryCount: offsets.length, offset, sizeBytes }));
  onProgress?.(1);
}

/**
 * Writes `entries` to an uncompressed zip, holding one chunk in memory at a time. After a failure
 * or a cancellation, no file remains at `destinationUri`. The caller checks the free space.
 */
export async function writeZip(
  context: ServiceContext,
  destinationUri: string,
  entries: readonly ZipEntry[],
  options: ProgressOptions = {},
): Promise<void> {
  const writer = await context.fileSystem.openWriter(destinationUri);
  try {
    await encodeEntries(context, writer, entries, options).finally(() => writer.close());
  } catch (error) {
    await context.fileSystem.remove(destinationUri);
    throw error;
  }
}
