import { normalizeSearchText } from "../text";

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * A flag, or a code point with the marks, Hangul jamo, voicing marks, skin tones and joined emoji
 * that follow it. Hermes has no Intl.Segmenter. Normalisation never crosses these boundaries.
 */
const GRAPHEME =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:\p{M}|[\u1160-\u11ff\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

const SNIPPET_GRAPHEME_COUNT = 140;
const LEADING_GRAPHEME_COUNT = 28;
const BLOCK = new RegExp(`(?:${GRAPHEME.source}){1,${SNIPPET_GRAPHEME_COUNT}}`, GRAPHEME.flags);

const CLOSING_PUNCTUATION = /[.,:;!?…。、，！？،؟]$/;

const ELLIPSIS: TextSegment = { text: "…", isMatch: false };

/**
 * Marks each of the consecutive `parts` that a term overlaps. Offsets are taken from the
 * normalised parts, because normalisation changes lengths ("ß" becomes "SS").
 */
function markMatches(parts: string[], terms: string[]): TextSegment[] {
  const normalizedParts = parts.map(normalizeSearchText);
  const normalizedText = normalizedParts.join("");
  const matchFlags = new Uint8Array(normalizedText.length);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(1, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  let endOffset = 0;
  return parts.map((text, index) => {
    const startOffset = endOffset;
    endOffset += normalizedParts[index]?.length ?? 0;
    return { text, isMatch: matchFlags.subarray(startOffset, endOffset).includes(1) };
  });
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

function getFirstMatchIndex(segments: TextSegment[]): number {
  const index = segments.findIndex((segment) => segment.isMatch);
  return Math.max(0, index);
}

/** Returns an index shortly before the first match, at the start of a word if there is one. */
function getSnippetStartIndex(graphemes: TextSegment[]): number {
  const matchIndex = getFirstMatchIndex(graphemes);
  const earliestIndex = matchIndex - LEADING_GRAPHEME_COUNT;
  if (earliestIndex <= 0) return 0;
  const leadingGraphemes = graphemes.slice(earliestIndex, matchIndex);
  return earliestIndex + leadingGraphemes.findIndex(({ text }) => text === " ") + 1;
}

/** Separates lines that have no closing punctuation, such as list items, with a middle dot. */
function toSingleLine(text: string): string {
  const lines = text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
  return lines
    .map((line, index) =>
      index === lines.length - 1 || CLOSING_PUNCTUATION.test(line) ? line : `${line} ·`,
    )
    .join(" ")
    .replace(/\s+/g, " ");
}

/** Splits all of `text` into matching and other segments. `terms` come from `getSearchTerms`. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  return mergeSegments(markMatches(text.match(GRAPHEME) ?? [], terms));
}

/** Returns a one-line excerpt around the first match, or the start of `text` if it has none. */
export function buildSnippet(text: string, terms: string[]): TextSegment[] {
  // A body has up to 50,000 characters, so only the blocks near the match are split further.
  const blocks = toSingleLine(text).match(BLOCK) ?? [];
  const matchBlockIndex = getFirstMatchIndex(markMatches(blocks, terms));
  const nearbyText = blocks.slice(Math.max(0, matchBlockIndex - 1), matchBlockIndex + 3).join("");

  const graphemes = markMatches(nearbyText.match(GRAPHEME) ?? [], terms);
  const startIndex = getSnippetStartIndex(graphemes);
  const endIndex = startIndex + SNIPPET_GRAPHEME_COUNT;
  return mergeSegments([
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...graphemes.slice(startIndex, endIndex),
    ...(endIndex < graphemes.length ? [ELLIPSIS] : []),
  ]);
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map((segment) => segment.text).join("");
}
