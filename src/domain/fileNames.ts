const EXTENSION_PATTERN = /\.([a-z0-9]{1,8})$/i;
/** Separators, characters that FAT rejects, control characters and bidirectional overrides. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const MAX_FILE_NAME_BYTES = 255;

/** Returns the lowercase extension without its dot, or null when `fileName` has none. */
export function getExtension(fileName: string): string | null {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

/** Converts `fileName` to one visible path segment of at most 255 bytes, keeping its extension. */
export function toSafeFileName(fileName: string): string {
  const encoder = new TextEncoder();
  const name = fileName.replace(UNSAFE_CHARACTERS, "_").trim();
  const suffix = EXTENSION_PATTERN.exec(name)?.[0] ?? "";
  const stem = name.slice(0, name.length - suffix.length).replace(/^[.\s]+/, "");

  const characters = Array.from(stem || "Attachment").slice(0, MAX_FILE_NAME_BYTES);
  while (encoder.encode(characters.join("") + suffix).length > MAX_FILE_NAME_BYTES) {
    characters.pop();
  }
  return characters.join("") + suffix;
}
