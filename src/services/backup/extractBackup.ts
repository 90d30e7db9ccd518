import sumBy from "lodash/sumBy";

import { DATA_FILE_NAME, MAX_DATA_FILE_BYTES } from "@/domain/backup/format";
import { normalizeRecoveryKey } from "@/domain/backup/recoveryKey";
import { AppError, getErrorCode } from "@/domain/errors";
import { scaleProgress, throwIfCancelled, type ProgressOptions } from "@/domain/progress";
import type { ArchiveEntry } from "@/platform/backup/types";

import { findRecoveryKey } from "./findRecoveryKey";
import type { ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";
import type { TemporaryDirectory } from "../storage/temporaryFiles";

const ZIP_SIGNATURE = "PK";
const DAYLIO_HEADER = "full_date";

/** The database stores text twice, for search, and its write-ahead log doubles that. */
const DATABASE_BYTES_PER_DATA_BYTE = 4;

export interface ExtractBackupOptions extends ProgressOptions {
  /** As the user typed it. Without it, an encrypted backup is tried with the stored key. */
  recoveryKey?: string | undefined;
  /** Removes `archiveUri` once it is extracted, which lowers the free space needed. */
  shouldRemoveArchive?: boolean;
}

export interface ExtractedFile {
  uri: string;
  sizeBytes: number;
}

export interface ExtractedBackup {
  dataFile: ExtractedFile;
  /** Every other file, by its path relative to data.json. */
  filesByPath: Map<string, ExtractedFile>;
}

async function assertZipSignature({ fileSystem }: ServiceContext, uri: string): Promise<void> {
  const reader = await fileSystem.openReader(uri);
  const header = String.fromCharCode(...(await reader.read(0, 16).finally(() => reader.close())));
  if (header.startsWith(ZIP_SIGNATURE)) return;
  const code = header.includes(DAYLIO_HEADER) ? "BACKUP_IS_CSV" : "BACKUP_NOT_ZIP";
  throw new AppError(code, `File ${uri} does not start with a zip signature`);
}

/** Matches what Finder and Windows Explorer add to a directory. */
function isSystemMetadata(path: string): boolean {
  return /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/.test(path);
}

/** Finds data.json at the root, or else inside one enclosing directory. */
function findDataEntry(entries: ArchiveEntry[]): ArchiveEntry | undefined {
  return (
    entries.find(({ path }) => path === DATA_FILE_NAME) ??
    entries.find(({ path }) => path.slice(path.indexOf("/") + 1) === DATA_FILE_NAME)
  );
}

function createDataMissingError(entries: ArchiveEntry[]): AppError {
  const isReadableExport = entries.some(({ path }) => /(^|\/)index\.html$/.test(path));
  const code = isReadableExport ? "BACKUP_IS_READABLE_EXPORT" : "BACKUP_DATA_MISSING";
  return new AppError(code, `None of ${entries.length} entries is ${DATA_FILE_NAME}`);
}

async function extractEncrypted(
  context: ServiceContext,
  archiveUri: string,
  directoryUri: string,
  { recoveryKey, signal, onProgress }: ExtractBackupOptions,
): Promise<void> {
  const extractWith = (password: string) =>
    context.archives.extract(archiveUri, directoryUri, { password, signal, onProgress });
  const typedKey = normalizeRecoveryKey(recoveryKey ?? "");
  if (typedKey !== "") return extractWith(typedKey);

  const storedKey = await findRecoveryKey(context);
  if (!storedKey) throw new AppError("BACKUP_KEY_REQUIRED", "No recovery key is stored");
  try {
    await extractWith(storedKey);
  } catch (cause) {
    if (getErrorCode(cause) !== "BACKUP_KEY_WRONG") throw cause;
    throw new AppError("BACKUP_KEY_REQUIRED", "The stored recovery key was rejected", { cause });
  }
}

async function extractLayer(
  context: ServiceContext,
  archiveUri: string,
  staging: TemporaryDirectory,
  layer: "outer" | "inner",
  options: ExtractBackupOptions,
): Promise<ExtractedBackup> {
  const { archives, fileSystem } = context;
  await assertZipSignature(context, archiveUri);
  const allEntries = await archives.list(archiveUri);
  throwIfCancelled(options.signal);
  const entries = allEntries.filter(({ path }) => !isSystemMetadata(path));
  const isEncrypted = entries.some((entry) => entry.isEncrypted);
  const dataEntry = findDataEntry(entries);
  const isWrapper = layer === "outer" && isEncrypted && entries.length === 1;
  const mainEntry = dataEntry ?? (isWrapper ? entries[0] : undefined);
  if (!mainEntry) throw createDataMissingError(entries);

  const dataBytes = dataEntry?.sizeBytes ?? 0;
  if (dataBytes > MAX_DATA_FILE_BYTES) {
    throw new AppError(
      "BACKUP_TOO_LARGE",
      `${DATA_FILE_NAME} sizeBytes ${dataBytes} exceeds MAX_DATA_FILE_BYTES ${MAX_DATA_FILE_BYTES}`,
    );
  }
  if (allEntries.some(({ path }) => /(^|[/\\])\.\.([/\\]|$)/.test(path))) {
    throw new AppError("BACKUP_CORRUPT", "An entry's path has a parent directory segment");
  }
  const declaredBytes = sumBy(allEntries, (entry) => entry.sizeBytes);
  await assertFreeSpace(context, declaredBytes + dataBytes * DATABASE_BYTES_PER_DATA_BYTE);

  const directoryUri = staging.getFileUri(layer);
  const progress = scaleProgress(options, 0, dataEntry ? 1 : 0.6);
  await (isEncrypted
    ? extractEncrypted(context, archiveUri, directoryUri, { ...options, ...progress })
    : archives.extract(archiveUri, directoryUri, progress));
  if (options.shouldRemoveArchive) await fileSystem.remove(archiveUri);

  const toFile = ({ path, sizeBytes }: ArchiveEntry): ExtractedFile => ({
    uri: staging.getFileUri(`${layer}/${path}`),
    sizeBytes,
  });
  if (!dataEntry) {
    const innerOptions = { ...scaleProgress(options, 0.6, 1), shouldRemoveArchive: true };
    return extractLayer(context, toFile(mainEntry).uri, staging, "inner", innerOptions);
  }

  const rootLength = dataEntry.path.length - DATA_FILE_NAME.length;
  const otherEntries = entries.filter((entry) => entry !== dataEntry);
  return {
    dataFile: toFile(dataEntry),
    filesByPath: new Map(
      otherEntries.map((entry) => [entry.path.slice(rootLength), toFile(entry)]),
    ),
  };
}

/** Extracts a plain or an encrypted backup into `staging`, after checking its declared sizes. */
export function extractBackup(
  context: ServiceContext,
  archiveUri: string,
  staging: TemporaryDirectory,
  options: ExtractBackupOptions,
): Promise<ExtractedBackup> {
  return extractLayer(context, archiveUri, staging, "outer", options);
}
