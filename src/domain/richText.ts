import { Parser } from "htmlparser2";
import once from "lodash/once";

/** In nesting order, outermost first, which is the order that the editor serialises them in. */
const MARKS = ["strong", "em", "u"] as const;

export type RichTextMark = (typeof MARKS)[number];

/** A run of text with the same marks. A line break is "\n". */
export type RichTextSpan = { text: string; marks: readonly RichTextMark[] };

type TextBlock = { type: "paragraph" | "heading"; spans: RichTextSpan[] };

export type RichTextBlock =
  | TextBlock
  | { type: "quote"; blocks: RichTextBlock[] }
  | { type: "list"; isOrdered: boolean; items: RichTextBlock[][] };

/** Quotes and lists nested deeper than this are flattened, which bounds every recursion. */
const MAX_NESTING_DEPTH = 8;

const MARK_BY_TAG = new Map<string, RichTextMark>([
  ["strong", "strong"],
  ["b", "strong"],
  ["em", "em"],
  ["i", "em"],
  ["u", "u"],
]);

const TEXT_BLOCK_TAG = /^(p|h[1-6])$/;
const BLOCK_TAG =
  /^(p|h[1-6]|blockquote|[uod]l|li|d[dt]|div|pre|hr|table|t[rdh]|section|article|aside|header|footer|figure|figcaption|address)$/;

/** The state that an open element passes to its descendants. */
type ElementContext = {
  /** Creates the enclosing container on the first call, so that empty containers are dropped. */
  getBlocks: () => RichTextBlock[];
  /** Set when the nearest container is a list. */
  getListItems: (() => RichTextBlock[][]) | null;
  depth: number;
  marks: readonly RichTextMark[];
  textBlockType: TextBlock["type"] | null;
  isPreformatted: boolean;
  isDiscarded: boolean;
};

function appendValue<T>(values: T[], value: T): T {
  values.push(value);
  return value;
}

function createQuoteContext(parent: ElementContext): ElementContext {
  const getBlocks = once(() => {
    const blocks: RichTextBlock[] = [];
    parent.getBlocks().push({ type: "quote", blocks });
    return blocks;
  });
  return { ...parent, getBlocks, getListItems: null, depth: parent.depth + 1 };
}

function createListContext(parent: ElementContext, isOrdered: boolean): ElementContext {
  const getListItems = once(() => {
    const items: RichTextBlock[][] = [];
    parent.getBlocks().push({ type: "list", isOrdered, items });
    return items;
  });
  // Content outside any <li> continues the last item.
  const getBlocks = () => getListItems().at(-1) ?? appendValue(getListItems(), []);
  return { ...parent, getBlocks, getListItems, depth: parent.depth + 1 };
}

function createElementContext(tag: string, parent: ElementContext): ElementContext {
  const mark = MARK_BY_TAG.get(tag);
  const { getListItems } = parent;
  const canNest = parent.depth < MAX_NESTING_DEPTH;

  if (mark) {
    return { ...parent, marks: MARKS.filter((m) => m === mark || parent.marks.includes(m)) };
  }
  if (TEXT_BLOCK_TAG.test(tag)) {
    return { ...parent, textBlockType: tag === "p" ? "paragraph" : "heading" };
  }
  if (tag === "blockquote" && canNest) return createQuoteContext(parent);
  if ((tag === "ul" || tag === "ol") && canNest) return createListContext(parent, tag === "ol");
  if (tag === "li" && getListItems) {
    const getBlocks = once(() => appendValue(getListItems(), []));
    return { ...parent, getBlocks, getListItems: null };
  }
  if (tag === "pre") return { ...parent, isPreformatted: true };
  if (tag === "script" || tag === "style") return { ...parent, isDiscarded: true };
  return { ...parent };
}

/** Outside <pre>, a source newline is a space. Repeated spaces are kept, as in the editor. */
function normalizeWhitespace(text: string, isPreformatted: boolean): string {
  return isPreformatted
    ? text.replace(/\r\n?/g, "\n")
    : text.replace(/[ \t\r\n]+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? " " : whitespace));
}

/**
 * Parses any HTML into the allowlisted structure. Attributes, unknown tags and the contents of
 * <script> and <style> are dropped; all other text is kept.
 */
export function parseRichText(html: string): RichTextBlock[] {
  const rootBlocks: RichTextBlock[] = [];
  const ancestors: { context: ElementContext; textBlockCount: number }[] = [];
  let context: ElementContext = {
    getBlocks: () => rootBlocks,
    getListItems: null,
    depth: 0,
    marks: [],
    textBlockType: null,
    isPreformatted: false,
    isDiscarded: false,
  };
  let openTextBlock: TextBlock | null = null;
  let textBlockCount = 0;

  function appendTextBlock(): TextBlock {
    const block: TextBlock = { type: context.textBlockType ?? "paragraph", spans: [] };
    context.getBlocks().push(block);
    textBlockCount += 1;
    return block;
  }

  function appendText(text: string): void {
    if (context.isDiscarded || text === "") return;
    openTextBlock ??= appendTextBlock();
    const lastSpan = openTextBlock.spans.at(-1);
    if (lastSpan && lastSpan.marks.join() === context.marks.join()) lastSpan.text += text;
    else openTextBlock.spans.push({ text, marks: context.marks });
  }

  const parser = new Parser({
    onopentag(tag) {
      ancestors.push({ context, textBlockCount });
      context = createElementContext(tag, context);
      if (BLOCK_TAG.test(tag)) openTextBlock = null;
      if (tag === "br") appendText("\n");
    },
    ontext(text) {
      const isBetweenBlocks = !openTextBlock && !context.textBlockType && !context.isPreformatted;
      if (isBetweenBlocks && /^[ \t\r\n]*$/.test(text)) return;
      appendText(normalizeWhitespace(text, context.isPreformatted));
    },
    onclosetag(tag) {
      const parent = ancestors.pop();
      if (!parent) return;
      const isEmptyTextBlock = TEXT_BLOCK_TAG.test(tag) && parent.textBlockCount === textBlockCount;
      if (isEmptyTextBlock && !context.isDiscarded) appendTextBlock();
      if (BLOCK_TAG.test(tag)) openTextBlock = null;
      context = parent.context;
    },
  });
  parser.end(html);
  return rootBlocks;
}

function serializeText(text: string): string {
  return text
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replaceAll("\u00a0", "&nbsp;")
    .replaceAll("\n", "<br>");
}

/** Keeps the outer marks that adjacent spans share open, as ProseMirror's serialiser does. */
function serializeSpans(spans: readonly RichTextSpan[]): string {
  const openMarks: RichTextMark[] = [];
  let html = "";
  for (const { text, marks } of [...spans, { text: "", marks: [] }]) {
    while (openMarks.some((mark, index) => mark !== marks[index])) html += `</${openMarks.pop()}>`;
    for (const mark of marks.slice(openMarks.length)) html += `<${appendValue(openMarks, mark)}>`;
    html += serializeText(text);
  }
  return html;
}

function serializeBlock(block: RichTextBlock): string {
  switch (block.type) {
    case "paragraph":
      return `<p>${serializeSpans(block.spans)}</p>`;
    case "heading":
      return `<h2>${serializeSpans(block.spans)}</h2>`;
    case "quote":
      return `<blockquote>${serializeBlocks(block.blocks)}</blockquote>`;
    case "list": {
      const items = block.items.map((blocks) => `<li>${serializeBlocks(blocks)}</li>`).join("");
      return block.isOrdered ? `<ol>${items}</ol>` : `<ul>${items}</ul>`;
    }
  }
}

function serializeBlocks(blocks: readonly RichTextBlock[]): string {
  return blocks.map(serializeBlock).join("");
}

/**
 * Reduces `html` to p, br, strong, em, u, h2, ul, ol, li and blockquote, without attributes.
 * Idempotent, and the identity on the editor's output.
 */
export function sanitizeHtml(html: string): string {
  return serializeBlocks(parseRichText(html));
}

function getBlockLines(block: RichTextBlock): string[] {
  if (block.type === "quote") return block.blocks.flatMap(getBlockLines);
  if (block.type === "list") return block.items.flat().flatMap(getBlockLines);
  return [block.spans.map((span) => span.text).join("")];
}

/** Returns the text of `block`, with one "\n" for each line break and between nested blocks. */
export function getBlockText(block: RichTextBlock): string {
  return getBlockLines(block).join("\n");
}

/** Returns the text of `html`, with one "\n" for each line break and between blocks. */
export function getPlainText(html: string): string {
  return parseRichText(html).flatMap(getBlockLines).join("\n");
}
