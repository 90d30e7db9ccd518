import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { EditorCommand } from "./protocol";
import type { EditorAdapters, EditorViewProps } from "./types";
import editorPage from "../../../editor/generated/page.json";

const PAGE_SOURCE = { html: editorPage.html };

// The library opens a URL that is outside `originWhitelist` in the system browser. Listing every
// origin sends each URL to `isEditorPageRequest` instead.
const ALL_ORIGINS = ["*"];

/** The commands for which the page focuses its editor. */
const FOCUSING_COMMAND_TYPES: EditorCommand["type"][] = [
  "focus",
  "insertPrompt",
  "toggleFormat",
  "undo",
];

function isEditorPageRequest(request: { url: string }): boolean {
  return request.url === "about:blank";
}

function WebViewEditor({ ref, onLoad, onEvent, onTerminate }: EditorViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      sendCommand(command) {
        // Android shows the keyboard only if the native view has the focus as well.
        if (FOCUSING_COMMAND_TYPES.includes(command.type)) webViewRef.current?.requestFocus();
        webViewRef.current?.postMessage(JSON.stringify(command));
      },
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={PAGE_SOURCE}
      style={styles.webView}
      onLoad={onLoad}
      onMessage={(event) => onEvent(JSON.parse(event.nativeEvent.data))}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isEditorPageRequest}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      incognito
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      // The view is as tall as its content; the enclosing scroll view does the scrolling.
      scrollEnabled={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      // The page applies the text scale itself; Android would apply it a second time.
      textZoom={100}
    />
  );
}

export function createEditorAdapters(): EditorAdapters {
  return { EditorView: WebViewEditor };
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
