import { type ChainedCommands, Editor } from "@tiptap/core";

import type { EditorEvent, TextFormat } from "@/platform/editor/protocol";

import { SCHEMA_EXTENSIONS } from "./extensions";
import { serializeDocument } from "./serializeDocument";

const FORMAT_COMMANDS: Record<TextFormat, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleMark("bold"),
  italic: (chain) => chain.toggleMark("italic"),
  underline: (chain) => chain.toggleMark("underline"),
  heading: (chain) => chain.toggleNode("heading", "paragraph"),
  bulletList: (chain) => chain.toggleList("bulletList", "listItem"),
  orderedList: (chain) => chain.toggleList("orderedList", "listItem"),
  blockquote: (chain) => chain.toggleWrap("blockquote"),
};

const TEXT_FORMATS = Object.keys(FORMAT_COMMANDS) as TextFormat[];

export function toggleFormat(editor: Editor, format: TextFormat): void {
  FORMAT_COMMANDS[format](editor.chain()).run();
}

export function insertPrompt(editor: Editor, text: string): void {
  // Chromium keeps typing at the old caret position when a block is inserted above an empty
  // paragraph that holds the selection, unless the selection is created anew.
  getSelection()?.removeAllRanges();
  editor.chain().setNode("heading").insertContent({ type: "text", text }).splitBlock().run();
  editor.view.focus();
}

/** Mounts the editor in the page's body and reports its content, status and geometry. */
export function createEditor(html: string, sendEvent: (event: EditorEvent) => void): Editor {
  const editor = new Editor({
    element: document.body,
    extensions: SCHEMA_EXTENSIONS,
    content: html,
    parseOptions: { preserveWhitespace: "full" },
    // Markdown shortcuts would remove characters that the writer typed, such as * and _.
    enableInputRules: false,
    enablePasteRules: false,
    editorProps: {
      attributes: {
        role: "textbox",
        "aria-label": "Letter body",
        "aria-multiline": "true",
        autocapitalize: "sentences",
        dir: "auto",
      },
      // The app scrolls in response to the `caret` event.
      handleScrollToSelection: () => true,
    },
  });
  let lastStatusJson = "";

  function reportStatus() {
    const status = {
      activeFormats: TEXT_FORMATS.filter((format) => editor.isActive(format)),
      canUndo: editor.can().undo(),
      isFocused: editor.isFocused,
    };
    const statusJson = JSON.stringify(status);
    if (statusJson !== lastStatusJson) sendEvent({ type: "status", status });
    lastStatusJson = statusJson;
  }

  function reportCaret() {
    const { selection } = editor.state;
    // Scrolling to one end of a range would fight the user's drag of a selection handle.
    if (!editor.isFocused || !selection.empty) return;
    const { top, bottom } = editor.view.coordsAtPos(selection.head);
    sendEvent({ type: "caret", bounds: { top: top + scrollY, bottom: bottom + scrollY } });
  }

  function updatePlaceholder() {
    const { childCount, firstChild } = editor.state.doc;
    const isBlank = childCount === 1 && firstChild?.isTextblock && firstChild.content.size === 0;
    document.body.classList.toggle("blank", isBlank === true);
  }

  editor.on("update", () => {
    sendEvent({ type: "change", html: serializeDocument(editor) });
    updatePlaceholder();
  });
  // Focus and blur dispatch a transaction too.
  editor.on("transaction", () => {
    reportStatus();
    reportCaret();
  });
  new ResizeObserver(() =>
    sendEvent({ type: "resize", height: document.body.offsetHeight }),
  ).observe(document.body);
  updatePlaceholder();
  return editor;
}
