import { useRef } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

import type { SealViolation } from "@/domain/sealing";
import type { CaretBounds } from "@/platform/editor/protocol";

/** Space kept between a revealed target and the edge of the viewport: about one line of text. */
const REVEAL_MARGIN = 28;

type TargetName = SealViolation["field"] | "editor";

export type FormScroll = ReturnType<typeof useFormScroll>["scroll"];

/** Returns the offset nearest to `viewport.offset` that shows `bounds`, preferring its bottom. */
export function getRevealOffset(
  bounds: CaretBounds,
  viewport: { offset: number; height: number },
): number {
  const maxOffset = bounds.top - REVEAL_MARGIN;
  const minOffset = bounds.bottom + REVEAL_MARGIN - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.offset, maxOffset));
}

/**
 * Keeps the focused field, or the caret inside the editor page, in view. A keyboard-aware scroll
 * view cannot do this, because it sees only the caret of a native input.
 */
export function useFormScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targets = useRef(new Map<TargetName, View | null>());
  const viewport = useRef({ offset: 0, height: 0 });
  const lastRequest = useRef<{ name: TargetName; bounds: CaretBounds | undefined } | null>(null);

  function registerTarget(name: TargetName, view: View | null): void {
    targets.current.set(name, view);
  }

  /** Reveals `bounds` within the target, or the whole target. */
  function scrollToTarget(name: TargetName, bounds?: CaretBounds): void {
    lastRequest.current = { name, bounds };
    if (!contentRef.current) return;
    targets.current.get(name)?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const { top, bottom } = bounds ?? { top: 0, bottom: height };
      const offset = getRevealOffset({ top: y + top, bottom: y + bottom }, viewport.current);
      // An animation would be restarted by each keystroke and each frame of the keyboard.
      if (offset !== viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }

  /** Repeats the last scroll if its target was `name`, unless the user has scrolled since. */
  function repeatScroll(name: TargetName): void {
    if (lastRequest.current?.name === name) scrollToTarget(name, lastRequest.current.bounds);
  }

  const scrollViewProps = {
    scrollEventThrottle: 16,
    onScroll(event) {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag() {
      lastRequest.current = null;
    },
    onLayout(event) {
      const { height } = event.nativeEvent.layout;
      const hasShrunk = height < viewport.current.height;
      viewport.current.height = height;
      if (hasShrunk && lastRequest.current) repeatScroll(lastRequest.current.name);
    },
  } satisfies ScrollViewProps;

  return {
    scrollViewProps: { ...scrollViewProps, ref: scrollViewRef },
    /** For the scroll view's only child. */
    contentProps: { ref: contentRef },
    scroll: { registerTarget, scrollToTarget, repeatScroll },
  };
}
