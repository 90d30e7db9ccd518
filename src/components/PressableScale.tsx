import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { SIZES } from "@/theme/tokens";

import { type PressHandler, usePressGuard } from "./usePressGuard";

interface PressableScaleProps extends Omit<
  PressableProps,
  "role" | "onPress" | "style" | "children" | "disabled"
> {
  role: Role;
  /** The accessibility label. */
  label: string;
  onPress: PressHandler;
  disabled?: boolean | undefined;
  /** Turns the double-tap guard off, for steppers, toggles and toolbar buttons. */
  isRepeatable?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Pass state as `aria-checked`, `aria-selected` or `aria-busy`. */
export function PressableScale({
  label,
  onPress,
  disabled = false,
  isRepeatable = false,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const { isReduceMotionEnabled } = useTheme();
  const handleGuardedPress = usePressGuard(onPress);

  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.dimmed,
        pressed && !isReduceMotionEnabled && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  disabled: { opacity: 0.45 },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
