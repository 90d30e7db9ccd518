import chunk from "lodash/chunk";

/** Crockford's base 32, which omits I, L, O and U. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH = 4;

/** Each byte gives one 5-bit character, so a key holds 140 random bits. */
const RECOVERY_KEY_BYTE_COUNT = 28;

/**
 * Returns the canonical form of a typed key: capitals in groups of four, joined by dashes. That
 * form is stored, shown and used as the zip password, so other zip tools accept the key as shown.
 * Case, whitespace and dashes are ignored, and O, I and L are read as the digits they resemble.
 */
export function normalizeRecoveryKey(input: string): string {
  const characters = input
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return chunk([...characters], GROUP_LENGTH)
    .map((group) => group.join(""))
    .join("-");
}

/** Returns a key in canonical form. `getRandomBytes` must be cryptographically secure. */
export function generateRecoveryKey(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const characters = Array.from(getRandomBytes(RECOVERY_KEY_BYTE_COUNT), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  );
  return normalizeRecoveryKey(characters.join(""));
}
