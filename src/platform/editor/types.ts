import type { ComponentType, Ref } from "react";

import type { EditorCommand, EditorEvent } from "./protocol";

export type EditorViewHandle = { sendCommand(command: EditorCommand): void };

export type EditorViewProps = {
  ref: Ref<EditorViewHandle>;
  /** The page is ready for commands. */
  onLoad(): void;
  onEvent(event: EditorEvent): void;
  /** The operating system ended the page's process. The view stays blank until it is remounted. */
  onTerminate(): void;
};

export type EditorAdapters = {
  /** Hosts the editor page and fills its parent. */
  EditorView: ComponentType<EditorViewProps>;
};
