import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { useControlColors } from "./Surface";
import type { PressHandler } from "./usePressGuard";

interface EmptyStateProps {
  illustration?: ReactNode;
  icon?: IconName;
  title: string;
  message?: string | undefined;
  action?:
    | { label: string; onPress: PressHandler; icon?: IconName; variant?: "primary" | "secondary" }
    | undefined;
}

/** A centred illustration or icon with text. It has no surface; wrap it in a `Card` for one. */
export function EmptyState({ illustration, icon, title, message, action }: EmptyStateProps) {
  const controlColors = useControlColors();

  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={[styles.illustration, styles.iconCircle, controlColors]}>
          <Icon name={icon} size={32} color="textSecondary" />
        </View>
      )}
      <AppText variant="headline" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  illustration: { marginBottom: SPACING.lg },
  iconCircle: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { maxWidth: 320 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
