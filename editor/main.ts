import type { Editor } from "@tiptap/core";

import type { EditorAppearance, EditorCommand, EditorEvent } from "@/platform/editor/protocol";

import { createEditor, insertPrompt, toggleFormat } from "./createEditor";

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(data: string): void };

let editor: Editor | null = null;

function sendEvent(event: EditorEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function applyAppearance(appearance: EditorAppearance): void {
  const { style } = document.documentElement;
  style.setProperty("--text-color", appearance.textColor);
  style.setProperty("--secondary-text-color", appearance.secondaryTextColor);
  style.setProperty("--accent-color", appearance.accentColor);
  style.setProperty("--font-scale", String(appearance.fontScale));
  style.setProperty("--placeholder", JSON.stringify(appearance.placeholder));
}

function runCommand(command: EditorCommand): void {
  if (command.type === "setAppearance") return applyAppearance(command.appearance);
  if (command.type === "flush") return sendEvent({ type: "flushed", requestId: command.requestId });
  if (command.type === "load") editor ??= createEditor(command.html, sendEvent);
  if (!editor) return;

  switch (command.type) {
    case "toggleFormat":
      editor.view.focus();
      toggleFormat(editor, command.format);
      break;
    case "undo":
      editor.view.focus();
      editor.commands.undo();
      break;
    case "insertPrompt":
      insertPrompt(editor, command.text);
      break;
    case "focus":
      editor.view.focus();
      break;
    case "blur":
      editor.view.dom.blur();
      break;
  }
}

// iOS dispatches the event on `window` and Android on `document`; the capture phase sees both.
window.addEventListener("message", (event) => runCommand(JSON.parse(event.data)), true);

// The default action for a dropped file or link is to navigate to it.
window.addEventListener("dragover", (event) => event.preventDefault());
window.addEventListener("drop", (event) => event.preventDefault());
