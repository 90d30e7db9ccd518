import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { TextInput } from "react-native";

import { getPlainText } from "@/domain/richText";
import type { EditorCommand, EditorEvent } from "@/platform/editor/protocol";
import type { EditorAdapters, EditorViewProps } from "@/platform/editor/types";

export type TestEditorController = {
  /** Every command that the app has sent, oldest first. */
  commands: EditorCommand[];
  /** When false, a page that mounts never finishes loading. */
  shouldLoad: boolean;
  /** When true, `change` events stay in transit until the app sends `flush`. */
  shouldDelayEvents: boolean;
  /** Sends `event` from the mounted page. */
  emitEvent(event: EditorEvent): void;
  /** Ends the mounted page's process. */
  terminateProcess(): void;
};

function convertTextToHtml(text: string): string {
  if (text === "") return "";
  const escapedText = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
  return `<p>${escapedText.replaceAll("\n", "</p><p>")}</p>`;
}

function throwNotMounted(): never {
  throw new Error("EditorView is not mounted");
}

/** The editor page as a plain TextInput labelled "Letter body", with one paragraph per line. */
export function createTestEditorAdapters(): EditorAdapters & { editor: TestEditorController } {
  const editor: TestEditorController = {
    commands: [],
    shouldLoad: true,
    shouldDelayEvents: false,
    emitEvent: throwNotMounted,
    terminateProcess: throwNotMounted,
  };

  function StubEditor({ ref, onLoad, onEvent, onTerminate }: EditorViewProps) {
    const [text, setText] = useState<string | null>(null);
    const delayedEvents = useRef<EditorEvent[]>([]);
    const finishLoading = useEffectEvent(onLoad);

    function changeText(nextText: string, html = convertTextToHtml(nextText)) {
      setText(nextText);
      onEvent({ type: "status", status: { activeFormats: [], canUndo: true, isFocused: true } });
      if (editor.shouldDelayEvents) delayedEvents.current.push({ type: "change", html });
      else onEvent({ type: "change", html });
    }

    useImperativeHandle(ref, () => ({
      sendCommand(command) {
        editor.commands.push(command);
        if (command.type === "load") setText(getPlainText(command.html));
        if (command.type === "insertPrompt") {
          changeText(`${command.text}\n`, `<h2>${command.text}</h2><p></p>`);
        }
        if (command.type === "flush") {
          delayedEvents.current.splice(0).forEach(onEvent);
          onEvent({ type: "flushed", requestId: command.requestId });
        }
      },
    }));

    useEffect(() => {
      Object.assign(editor, { emitEvent: onEvent, terminateProcess: onTerminate });
    }, [onEvent, onTerminate]);

    useEffect(() => {
      if (editor.shouldLoad) finishLoading();
    }, []);

    if (text === null) return null;
    return (
      <TextInput
        accessibilityLabel="Letter body"
        multiline
        value={text}
        onChangeText={changeText}
      />
    );
  }

  return { EditorView: StubEditor, editor };
}
