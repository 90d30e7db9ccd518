import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { LetterKind } from "@/domain/letter";
import { useTheme } from "@/theme/ThemeProvider";

import { Backdrop } from "../Backdrop";
import { EnvelopeScene } from "./EnvelopeScene";
import type { EnvelopeTimeline } from "./pose";
import { Overlay } from "../overlay/Overlay";
import { DOUBLE_TAP_INTERVAL_MS } from "../usePressGuard";

const REDUCED_MOTION_TIMING = { impactMs: 200, durationMs: 800 };

interface EnvelopeAnimationProps {
  timeline: EnvelopeTimeline;
  kind: LetterKind;
  title: string;
  caption?: ReactNode;
  fadesIn: boolean;
  onImpact: (() => void) | undefined;
  onFinish: () => void;
}

/**
 * Plays `timeline` in an overlay, which fades out when this component unmounts. Under Reduce Motion
 * it shows one still frame. The callbacks run on JavaScript timers, so a cancelled or stalled
 * animation cannot prevent `onFinish`.
 */
export function EnvelopeAnimation({
  timeline,
  fadesIn,
  onImpact,
  onFinish,
  ...sceneProps
}: EnvelopeAnimationProps) {
  const { isReduceMotionEnabled } = useTheme();
  const { getPose, stillFrameMs } = timeline;
  const { impactMs, durationMs } = isReduceMotionEnabled ? REDUCED_MOTION_TIMING : timeline;
  const hasFinishedRef = useRef(false);
  const canSkipRef = useRef(false);
  const isDoubleTapRef = useRef(false);
  const elapsedMs = useSharedValue(0);
  const pose = useDerivedValue(() =>
    getPose(isReduceMotionEnabled ? stillFrameMs : elapsedMs.value),
  );

  function finishAnimation() {
    if (hasFinishedRef.current) return;
    hasFinishedRef.current = true;
    onFinish();
  }

  // The second tap of a double tap on the control that starts the animation lands on it.
  function handlePressIn() {
    isDoubleTapRef.current = !canSkipRef.current;
  }

  function handlePress() {
    if (!isDoubleTapRef.current) finishAnimation();
    isDoubleTapRef.current = false;
  }

  const handleImpact = useEffectEvent(() => {
    if (!hasFinishedRef.current) onImpact?.();
  });
  const handleEnd = useEffectEvent(finishAnimation);

  useEffect(() => {
    elapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const skipTimer = setTimeout(() => (canSkipRef.current = true), DOUBLE_TAP_INTERVAL_MS);
    const impactTimer = setTimeout(() => handleImpact(), impactMs);
    const endTimer = setTimeout(() => handleEnd(), durationMs);
    return () => {
      clearTimeout(skipTimer);
      clearTimeout(impactTimer);
      clearTimeout(endTimer);
    };
  }, [durationMs, elapsedMs, impactMs]);

  return (
    <Overlay visible fadesIn={fadesIn} onClose={finishAnimation}>
      <Pressable
        role="button"
        aria-label="Skip"
        onPressIn={handlePressIn}
        onPress={handlePress}
        style={styles.fill}
      >
        <Backdrop />
        <EnvelopeScene {...sceneProps} pose={pose} />
      </Pressable>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
