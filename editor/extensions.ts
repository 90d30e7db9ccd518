import { Node } from "@tiptap/core";
import StarterKit from "@tiptap/starter-kit";

/** One heading level. A pasted heading of any level becomes this one. */
const Heading = Node.create({
  name: "heading",
  group: "block",
  content: "inline*",
  defining: true,
  parseHTML: () => ["h1", "h2", "h3", "h4", "h5", "h6"].map((tag) => ({ tag })),
  renderHTML: () => ["h2", 0],
});

/**
 * Always numbered from 1. Tiptap's own node moves a typed or pasted "2027." into a `start`
 * attribute, which the sanitiser would remove together with the number.
 */
const OrderedList = Node.create({
  name: "orderedList",
  group: "block list",
  content: "listItem+",
  parseHTML: () => [{ tag: "ol" }],
  renderHTML: () => ["ol", 0],
});

/** The schema equals the allowlist of `sanitizeHtml`, so a paste cannot add anything else. */
export const SCHEMA_EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    dropcursor: false,
    gapcursor: false,
    heading: false,
    horizontalRule: false,
    link: false,
    orderedList: false,
    strike: false,
    trailingNode: false,
  }),
  Heading,
  OrderedList,
];
