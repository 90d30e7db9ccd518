import { createContext, useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { OverlayEntry } from "./overlayHost";

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 160;

const OverlayProgressContext = createContext<SharedValue<number> | null>(null);

/** Returns the enclosing overlay's transition progress: 0 when hidden, 1 when shown. */
export function useOverlayProgress(): SharedValue<number> {
  const progress = useContext(OverlayProgressContext);
  if (!progress) throw new Error("useOverlayProgress was called outside OverlayLayer");
  return progress;
}

interface OverlayLayerProps extends OverlayEntry {
  isTopmost: boolean;
  isClosing: boolean;
  onExited: (id: string) => void;
}

/** One full-screen layer of the host. While it fades out, it is inert and hidden from readers. */
export function OverlayLayer({
  id,
  content,
  fadesIn,
  onClose,
  isTopmost,
  isClosing,
  onExited,
}: OverlayLayerProps) {
  const progress = useSharedValue(fadesIn ? 0 : 1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.value * 1.5) }));
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    progress.set(
      withTiming(isClosing ? 0 : 1, {
        duration: isClosing ? EXIT_DURATION_MS : ENTER_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!isClosing) return;
    const timer = setTimeout(() => onExited(id), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, onExited, progress]);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <Animated.View style={[styles.content, fadeStyle]}>
        <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: "none" },
});
