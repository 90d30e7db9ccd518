const LETTER = /\p{L}/u;
/** The Unicode blocks of Hebrew, Arabic and the other right-to-left scripts in current use. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns whether the first letter of `text` is right-to-left, as HTML's `dir="auto"` decides. */
export function isRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(LETTER.exec(text)?.[0] ?? "");
}
