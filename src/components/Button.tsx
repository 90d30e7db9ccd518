import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { type ColorToken, SIZES, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { useControlColors } from "./Surface";
import type { PressHandler } from "./usePressGuard";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: "onPrimary",
  secondary: "textPrimary",
  danger: "onDanger",
  plain: "textPrimary",
};

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName | undefined;
  isBusy?: boolean | undefined;
  disabled?: boolean | undefined;
  /** Replaces `label` for screen readers when the visible text is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const controlColors = useControlColors();
  const labelColor = LABEL_COLORS[variant];
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: colors.primary },
    secondary: controlColors,
    danger: { backgroundColor: colors.danger },
    plain: {},
  };

  return (
    <PressableScale
      role="button"
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        icon && styles.withIcon,
        variantStyles[variant],
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="button" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.button / 2,
    borderWidth: 1,
    borderColor: "transparent",
  },
  // Two buttons with icons then fit side by side at a width of 320.
  withIcon: { paddingHorizontal: SPACING.md },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
