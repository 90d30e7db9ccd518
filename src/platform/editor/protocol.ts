/** The messages between the app and the editor page. Both directions are JSON and in order. */

export type TextFormat =
  "bold" | "italic" | "underline" | "heading" | "bulletList" | "orderedList" | "blockquote";

export type EditorAppearance = {
  textColor: string;
  secondaryTextColor: string;
  accentColor: string;
  /** The operating system's text scale; 1 is the default size. */
  fontScale: number;
  placeholder: string;
};

/** Vertical extent in points, measured from the top of the page. */
export type CaretBounds = { top: number; bottom: number };

export type EditorCommand =
  | { type: "setAppearance"; appearance: EditorAppearance }
  /** Creates the editor. The page ignores a repeated `load`. */
  | { type: "load"; html: string }
  | { type: "toggleFormat"; format: TextFormat }
  | { type: "undo" }
  /** Inserts `text` as a heading and puts the caret in a new paragraph below it. */
  | { type: "insertPrompt"; text: string }
  | { type: "focus" }
  | { type: "blur" }
  /** Answered by `flushed`, which follows the `change` event of every earlier keystroke. */
  | { type: "flush"; requestId: number };

export type EditorStatus = { activeFormats: TextFormat[]; canUndo: boolean; isFocused: boolean };

export type EditorEvent =
  /** `html` is "" when the document has no text. */
  | { type: "change"; html: string }
  | { type: "status"; status: EditorStatus }
  | { type: "resize"; height: number }
  | { type: "caret"; bounds: CaretBounds }
  | { type: "flushed"; requestId: number };
