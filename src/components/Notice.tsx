import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { useControlColors } from "./Surface";
import type { PressHandler } from "./usePressGuard";

const TONES = {
  info: { icon: "information-circle-outline", color: "textSecondary" },
  success: { icon: "checkmark-circle-outline", color: "success" },
  warning: { icon: "warning-outline", color: "warning" },
  error: { icon: "alert-circle-outline", color: "danger" },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string | undefined;
  message: string;
  action?: { label: string; onPress: PressHandler } | undefined;
}

/** An inline message that stays on screen, with an optional action. */
export function Notice({ tone = "info", title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  const controlColors = useControlColors();
  const { icon, color } = TONES[tone];

  return (
    <View
      style={[
        styles.notice,
        controlColors,
        tone === "warning" && { backgroundColor: colors.warningSurface },
        tone === "error" && { backgroundColor: colors.dangerSurface },
      ]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText role={tone === "error" ? "alert" : undefined} aria-live="polite">
          {message}
        </AppText>
        {action && (
          <PressableScale role="button" {...action} style={styles.action}>
            <AppText variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 14, borderRadius: RADII.field, borderWidth: 1 },
  text: { flex: 1 },
  action: { alignSelf: "flex-start", justifyContent: "center", marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: "underline" },
});
