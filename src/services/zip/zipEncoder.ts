import "./installBuffer";

import JSZip from "jszip";

/** A piece of jszip's output. `path` is null for the central directory and the end record. */
export interface EncodedChunk {
  path: string | null;
  bytes: Uint8Array;
}

/** The entry that jszip is reading. */
export interface EntryInput {
  path: string;
  /** `bytes` must not be empty: jszip resets the CRC on an empty chunk. */
  write(bytes: Uint8Array): void;
  end(): void;
}

export interface ZipEncoder {
  /** Resolves to the entry that jszip reads next, or null once it has encoded all of them. */
  nextInput(): Promise<EntryInput | null>;
  /** Returns the output since the previous call. Each `write` and `end` produces it at once. */
  takeOutput(): EncodedChunk[];
}

/**
 * Drives jszip's streaming generator from the caller's loop. jszip is never paused and is given
 * no input errors, because it loses one that arrives while it is paused.
 */
export function createZipEncoder(paths: readonly string[], date: Date): ZipEncoder {
  const output: EncodedChunk[] = [];
  let resolveInput: (input: EntryInput | null) => void;
  let rejectInput: (error: Error) => void;
  const expectInput = () =>
    new Promise<EntryInput | null>((resolve, reject) => {
      [resolveInput, rejectInput] = [resolve, reject];
    });
  let pendingInput = expectInput();

  /** jszip treats any object with `on`, `pause` and `resume` as a Node stream. */
  function createInputStream(path: string): NodeJS.ReadableStream {
    const listeners = new Map<string, (bytes?: Uint8Array) => void>();
    const stream = {
      on(event: string, listener: (bytes?: Uint8Array) => void) {
        listeners.set(event, listener);
        return stream;
      },
      pause() {},
      resume: () =>
        resolveInput({
          path,
          write: (bytes) => listeners.get("data")?.(bytes),
          end() {
            pendingInput = expectInput();
            listeners.get("end")?.();
          },
        }),
    };
    return stream as unknown as NodeJS.ReadableStream;
  }

  const zip = new JSZip();
  // A zip timestamp is local time, and jszip writes the UTC fields of the date.
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  for (const path of paths) {
    zip.file(path, createInputStream(path), { date: localDate, createFolders: false });
  }
  zip
    .generateInternalStream({ type: "uint8array", streamFiles: true, compression: "STORE" })
    .on("data", (bytes, { currentFile }) => output.push({ path: currentFile, bytes }))
    .on("error", (error) => rejectInput(error))
    .on("end", () => resolveInput(null))
    .resume();

  return { nextInput: () => pendingInput, takeOutput: () => output.splice(0) };
}
