import { useEffect, useImperativeHandle, useRef } from "react";

import type { EditorAdapters, EditorViewProps } from "@/platform/editor/types";

import editorPage from "../../editor/generated/page.json";

function IframeEditor({ ref, onLoad, onEvent }: EditorViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const onEventRef = useRef(onEvent);

  useEffect(() => {
    onEventRef.current = onEvent;
  }, [onEvent]);

  useImperativeHandle(
    ref,
    () => ({
      sendCommand: (command) =>
        iframeRef.current?.contentWindow?.postMessage(JSON.stringify(command), "*"),
    }),
    [],
  );

  /** Installs the object that react-native-webview injects on a phone. */
  function installBridge() {
    const pageWindow = iframeRef.current?.contentWindow;
    if (!pageWindow) return;
    const postMessage = (data: string) => onEventRef.current(JSON.parse(data));
    Object.assign(pageWindow, { ReactNativeWebView: { postMessage } });
    onLoad();
  }

  return (
    <iframe
      ref={iframeRef}
      title="Letter editor"
      srcDoc={editorPage.html}
      onLoad={installBridge}
      // An iframe is transparent only while its colour scheme equals that of its page.
      style={{ width: "100%", height: "100%", border: 0, colorScheme: "light" }}
    />
  );
}

export function createBrowserEditorAdapters(): EditorAdapters {
  return { EditorView: IframeEditor };
}
