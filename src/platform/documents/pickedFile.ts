import type { PickedFile } from "./types";

/** The pickers return `file:` URIs for their own copies, and `content:` URIs for originals. */
export function toPickedFile(uri: string): PickedFile {
  return { uri, isCopy: uri.startsWith("file:") };
}
