import { Directory, File } from "expo-file-system";
import {
  EncryptionMethods,
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  unzipWithPassword,
  zipWithPassword,
} from "react-native-zip-archive";

import { AppError, getErrorCode, type ErrorCode } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import type { Archives } from "./types";

/** The library removes the `file://` prefix itself, but leaves percent escapes in the path. */
function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

function toAppError(error: unknown, defaultCode: ErrorCode): AppError {
  const nativeCode = error instanceof Error && "code" in error ? error.code : undefined;
  const message = `react-native-zip-archive rejected with code ${String(nativeCode)}`;
  switch (nativeCode) {
    case ErrorCodes.CANCELLED:
      return new AppError("CANCELLED", message, { cause: error });
    case ErrorCodes.WRONG_PASSWORD:
      return new AppError("BACKUP_KEY_WRONG", message, { cause: error });
    default:
      return new AppError(defaultCode, message, { cause: error });
  }
}

async function runNativeTask(
  { signal, onProgress }: ProgressOptions,
  defaultCode: ErrorCode,
  startTask: (abortOptions: { signal?: AbortSignal }) => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await startTask(signal ? { signal } : {});
  } catch (error) {
    throw toAppError(error, defaultCode);
  } finally {
    subscription.remove();
  }
}

function hasExtractedFile(directoryUri: string): boolean {
  const directory = new Directory(directoryUri);
  return directory.exists && directory.list().some((child) => child instanceof File);
}

export const deviceArchives: Archives = {
  async list(archiveUri) {
    try {
      const entries = await listContents(toPath(archiveUri));
      return entries
        .filter((entry) => !entry.isDirectory || entry.size > 0)
        .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
    } catch (error) {
      throw toAppError(error, "BACKUP_TRUNCATED");
    }
  },

  // Both platforms verify each entry's CRC: zip4j at its last byte, minizip when it is closed.
  async extract(archiveUri, directoryUri, { password, ...options } = {}) {
    const [source, target] = [toPath(archiveUri), toPath(directoryUri)];
    try {
      await runNativeTask(options, "BACKUP_CORRUPT", (abortOptions) =>
        password === undefined
          ? unzip(source, target, abortOptions)
          : unzipWithPassword(source, target, password, abortOptions),
      );
    } catch (cause) {
      // iOS gives ERR_WRONG_PASSWORD for damaged content too. It creates an output file only after
      // the password has passed the entry's verifier.
      if (getErrorCode(cause) !== "BACKUP_KEY_WRONG" || !hasExtractedFile(directoryUri))
        throw cause;
      throw new AppError("BACKUP_CORRUPT", "An entry failed after its password check", { cause });
    }
  },

  async encrypt(sourceUri, destinationUri, password, options = {}) {
    // zip4j would append to an existing archive.
    const destination = new File(destinationUri);
    if (destination.exists) destination.delete();

    await runNativeTask(options, "BACKUP_ENCRYPTION_FAILED", (abortOptions) =>
      zipWithPassword([toPath(sourceUri)], toPath(destinationUri), password, {
        ...abortOptions,
        // The library's default is ZipCrypto, which a known-plaintext attack breaks.
        encryptionMethod: EncryptionMethods.AES_256,
        compressionLevel: NO_COMPRESSION,
      }),
    );
  },
};
