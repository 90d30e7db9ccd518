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

/** Latin, Hebrew and Arabic diacritics. Japanese voicing marks change a letter, so they stay. */
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;

/** Folds case, accents and character width. The search columns store this form. */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(DIACRITICS, "").toLowerCase().toUpperCase().normalize();
}
