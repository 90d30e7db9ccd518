import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { createEditorAdapters } from "./device";
import type { EditorCommand } from "./protocol";
import type { EditorViewHandle } from "./types";

const mockWebView = { postMessage: jest.fn(), requestFocus: jest.fn() };

jest.mock("react-native-webview", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  return {
    WebView: function WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockWebView);
      return createElement("WebView", { ...props, testID: "webView" });
    },
  };
});

function renderEditorView() {
  const { EditorView } = createEditorAdapters();
  const ref = createRef<EditorViewHandle>();
  const callbacks = { onLoad: jest.fn(), onEvent: jest.fn(), onTerminate: jest.fn() };
  render(<EditorView ref={ref} {...callbacks} />);
  return { ref, ...callbacks, webViewProps: screen.getByTestId("webView").props };
}

beforeEach(() => jest.clearAllMocks());

test("sends a command to the page as JSON", () => {
  const { ref } = renderEditorView();

  ref.current?.sendCommand({ type: "load", html: '<p>"Hi"</p>' });

  expect(JSON.parse(mockWebView.postMessage.mock.calls[0][0])).toEqual({
    type: "load",
    html: '<p>"Hi"</p>',
  });
});

test.each<EditorCommand>([
  { type: "focus" },
  { type: "insertPrompt", text: "Why?" },
  { type: "toggleFormat", format: "bold" },
  { type: "undo" },
])("focuses the native view together with the page for $type", (command) => {
  const { ref } = renderEditorView();

  ref.current?.sendCommand(command);

  expect(mockWebView.requestFocus).toHaveBeenCalledTimes(1);
});

test("parses a message from the page into an event", () => {
  const { webViewProps, onEvent } = renderEditorView();

  webViewProps.onMessage({ nativeEvent: { data: '{"type":"resize","height":140}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: "resize", height: 140 });
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports %s as a termination",
  (callbackName) => {
    const { webViewProps, onTerminate } = renderEditorView();

    webViewProps[callbackName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ["about:blank", true],
  ["https://example.com/", false],
  ["tel:5550100", false],
  ["file:///document/letter.html", false],
])("answers a request for %s with shouldStart %s", (url, expected) => {
  const { webViewProps } = renderEditorView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test("lists every origin, so that the library hands no URL to the system browser", () => {
  expect(renderEditorView().webViewProps.originWhitelist).toEqual(["*"]);
});
