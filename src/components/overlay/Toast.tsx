import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import type { ToastTone } from "./overlayHost";

const FADE_CONFIG = { duration: 200, reduceMotion: ReduceMotion.Never };
const MIN_DURATION_MS = { info: 3000, error: 6000 };
const DURATION_PER_CHARACTER_MS = 70;

export interface ToastMessage {
  id: string;
  message: string;
  tone: ToastTone;
}

interface ToastProps {
  toast: ToastMessage;
  onExpired: () => void;
}

/** A transient message at the top of the screen, where no footer or keyboard can cover it. */
export function Toast({ toast: { message, tone }, onExpired }: ToastProps) {
  const { colors, shadows, isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: isReduceMotionEnabled ? 0 : (progress.value - 1) * SPACING.lg }],
  }));
  const isError = tone === "error";
  const textColor = isError ? "onDanger" : "onPrimary";
  const toastStyle = {
    top: insets.top + SPACING.md,
    backgroundColor: isError ? colors.danger : colors.primary,
    boxShadow: shadows.overlay,
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    progress.set(withTiming(1, FADE_CONFIG));
    const durationMs = Math.max(MIN_DURATION_MS[tone], message.length * DURATION_PER_CHARACTER_MS);
    const fadeTimer = setTimeout(() => progress.set(withTiming(0, FADE_CONFIG)), durationMs);
    const expiryTimer = setTimeout(onExpired, durationMs + FADE_CONFIG.duration);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(expiryTimer);
    };
  }, [message, onExpired, progress, tone]);

  return (
    <Animated.View role="alert" style={[styles.toast, toastStyle, transitionStyle]}>
      {isError && <Icon name="alert-circle-outline" color={textColor} />}
      <AppText variant="bodyStrong" color={textColor} style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 14,
    borderRadius: 25,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
