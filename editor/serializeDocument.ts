import { type Editor, getHTMLFromFragment } from "@tiptap/core";
import { Fragment, type Node } from "@tiptap/pm/model";

/** Nodes are immutable, and an edit reuses each block that it does not touch. */
const htmlByBlock = new WeakMap<Node, string>();

function serializeBlock(block: Node): string {
  const html =
    htmlByBlock.get(block) ?? getHTMLFromFragment(Fragment.from(block), block.type.schema);
  htmlByBlock.set(block, html);
  return html;
}

/** Equals `editor.getHTML()`, but serialises only the changed blocks. Returns "" without text. */
export function serializeDocument(editor: Editor): string {
  return editor.isEmpty ? "" : editor.state.doc.children.map(serializeBlock).join("");
}
