import type { LocalDate, LocalTime } from "../dates";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units, as 8 hexadecimal digits. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
}

/**
 * Returns a function that gives each row of one file a version 8 UUID, made of its date, its time,
 * a hash of `content`, and the number of earlier rows that share those three. A row therefore has
 * the same id in every import, and identical rows have different ids.
 *
 * Changing the layout or the hash would duplicate every entry that users have already imported.
 */
export function createEntryIdGenerator() {
  const rowCountsByPrefix = new Map<string, number>();

  return (date: LocalDate, time: LocalTime, content: string): string => {
    const hash = hashText(content);
    const timestamp = `${date.replaceAll("-", "")}-${time.replace(":", "")}`;
    const prefix = `${timestamp}-8${hash.slice(0, 3)}-8${hash.slice(3, 6)}-${hash.slice(6)}`;
    const earlierRowCount = rowCountsByPrefix.get(prefix) ?? 0;
    rowCountsByPrefix.set(prefix, earlierRowCount + 1);
    return prefix + earlierRowCount.toString(16).padStart(10, "0");
  };
}
