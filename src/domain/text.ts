/** Formats as "1 letter" or "1,200 letters". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Formats in decimal units, as iOS and Android do: "820 KB", "1.4 GB". */
export function formatByteSize(byteCount: number): string {
  if (byteCount < 1_000) return formatCount(byteCount, "byte");
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`;
  if (byteCount < 999_950_000) return `${Number((byteCount / 1e6).toFixed(1))} MB`;
  return `${Number((byteCount / 1e9).toFixed(1))} GB`;
}

/**
 * Latin, Hebrew and Arabic diacritics, and the emoji variation selector. Japanese voicing marks
 * change a letter, so they stay.
 */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\ufe0f/g;

/** Letters that Unicode does not decompose, and the quotes of iOS's smart punctuation. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  Ø: "O",
  Ł: "L",
  Đ: "D",
  Æ: "AE",
  Œ: "OE",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join("")}]`, "g");

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Folds case, accents, quote style and character width. The search columns store this form. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toUpperCase();
  return text
    .normalize("NFKD")
    .replace(IGNORED_MARKS, "")
    .toLowerCase()
    .toUpperCase()
    .replace(REPLACED_CHARACTERS, (character) => ASCII_EQUIVALENTS[character] ?? character)
    .normalize();
}
