import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { useControlColors } from "./Surface";
import type { PressHandler } from "./usePressGuard";

interface ChipProps {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?: PressHandler | undefined;
  isSelected?: boolean | undefined;
  /** "radio" and "checkbox" report `isSelected` as checked; "button" reports it as selected. */
  role?: "button" | "radio" | "checkbox";
  icon?: IconName | undefined;
  trailingIcon?: IconName | undefined;
  disabled?: boolean | undefined;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = "button",
  icon,
  trailingIcon,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const controlColors = useControlColors();
  const isLargeText = useIsLargeText();
  const color = isSelected ? "onPrimary" : "textPrimary";
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };

  const pill = (
    <View style={[styles.pill, isSelected ? selectedColors : controlColors]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;

  return (
    <PressableScale
      role={role}
      label={accessibilityLabel}
      aria-selected={role === "button" ? isSelected : undefined}
      aria-checked={role === "button" ? undefined : isSelected === true}
      isRepeatable={isSelected !== undefined}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 36 pt pill to a 44 pt target, and spaces wrapped rows.
  target: { maxWidth: "100%", paddingVertical: SPACING.xs },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: 24,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
