import { useCallback, useEffect, useRef, useState } from "react";

import type {
  CaretBounds,
  EditorAppearance,
  EditorCommand,
  EditorEvent,
  EditorStatus,
} from "@/platform/editor/protocol";
import type { EditorViewHandle } from "@/platform/editor/types";

/** Equals the page's minimum height, so the layout does not shift when the page loads. */
const INITIAL_HEIGHT = 140;
const INITIAL_STATUS: EditorStatus = { activeFormats: [], canUndo: false, isFocused: false };

/** A page that is silent for this long has hung, and its last `change` event is all there is. */
const FLUSH_TIMEOUT_MS = 3000;

type Options = {
  appearance: EditorAppearance;
  /** Read each time that a page loads, including after its process was terminated. */
  getHtml(): string;
  onChange(html: string): void;
  onCaretMove(bounds: CaretBounds): void;
};

export type RichTextEditor = ReturnType<typeof useRichTextEditor>;

/** The app's side of the editor protocol. The body is not React state: typing renders nothing. */
export function useRichTextEditor({ appearance, getHtml, onChange, onCaretMove }: Options) {
  const viewRef = useRef<EditorViewHandle>(null);
  const flushCallbacks = useRef(new Map<number, () => void>());
  const lastRequestId = useRef(0);
  const [viewKey, setViewKey] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [status, setStatus] = useState(INITIAL_STATUS);

  const sendCommand = useCallback((command: EditorCommand) => {
    viewRef.current?.sendCommand(command);
  }, []);

  useEffect(() => {
    if (isLoaded) sendCommand({ type: "setAppearance", appearance });
  }, [appearance, isLoaded, sendCommand]);

  /** Resolves once every keystroke so far has reached `onChange`. */
  async function flushChanges(): Promise<void> {
    if (!isLoaded || !viewRef.current) return;
    lastRequestId.current += 1;
    const requestId = lastRequestId.current;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      flushCallbacks.current.set(requestId, () => {
        clearTimeout(timer);
        resolve();
      });
      sendCommand({ type: "flush", requestId });
    });
    flushCallbacks.current.delete(requestId);
  }

  function handleLoad() {
    sendCommand({ type: "setAppearance", appearance });
    sendCommand({ type: "load", html: getHtml() });
    setIsLoaded(true);
  }

  function handleEvent(event: EditorEvent) {
    switch (event.type) {
      case "change":
        return onChange(event.html);
      case "status":
        return setStatus(event.status);
      case "resize":
        return setHeight(event.height);
      case "caret":
        return onCaretMove(event.bounds);
      case "flushed":
        return flushCallbacks.current.get(event.requestId)?.();
    }
  }

  /** Remounts the view, because `reload()` leaves a page that was loaded from a string blank. */
  function handleTerminate() {
    setIsLoaded(false);
    setStatus(INITIAL_STATUS);
    setViewKey((key) => key + 1);
  }

  const viewProps = {
    ref: viewRef,
    onLoad: handleLoad,
    onEvent: handleEvent,
    onTerminate: handleTerminate,
  };
  return { viewKey, viewProps, isLoaded, height, status, sendCommand, flushChanges };
}
