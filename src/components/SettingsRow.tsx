import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { type ColorToken, SIZES, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { PressableScale } from "./PressableScale";
import { SwitchIndicator } from "./SwitchIndicator";
import type { PressHandler } from "./usePressGuard";

interface SettingsRowProps {
  icon?: IconName | undefined;
  /** Also the accessibility label of the row's button or switch. */
  title: string;
  status?: string | undefined;
  statusColor?: ColorToken | undefined;
  /** Makes the row a button with a chevron. */
  onPress?: PressHandler | undefined;
  /** Makes the row a switch. */
  toggle?: { value: boolean; onChange: (value: boolean) => unknown };
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  isDanger?: boolean | undefined;
  isSelected?: boolean | undefined;
  isBusy?: boolean | undefined;
  disabled?: boolean | undefined;
}

export function SettingsRow({
  icon,
  title,
  status,
  statusColor = "textSecondary",
  onPress,
  toggle,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  isDanger = false,
  isSelected,
  isBusy = false,
  disabled = false,
}: SettingsRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = isDanger ? "danger" : "textPrimary";

  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {status ? (
          <AppText variant="caption" color={statusColor}>
            {status}
          </AppText>
        ) : null}
      </View>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : trailing}
    </>
  );
  const controlProps = {
    label: title,
    accessibilityHint: status,
    "aria-busy": isBusy,
    disabled: disabled || isBusy,
    style: [styles.row, isBusy && styles.busy],
  };

  if (toggle) {
    return (
      <PressableScale
        {...controlProps}
        role="switch"
        aria-checked={toggle.value}
        isRepeatable
        onPress={() => toggle.onChange(!toggle.value)}
      >
        {content}
        <SwitchIndicator isOn={toggle.value} />
      </PressableScale>
    );
  }

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <PressableScale {...controlProps} role="button" aria-selected={isSelected} onPress={onPress}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  busy: { opacity: 1 },
  text: { flex: 1 },
});
