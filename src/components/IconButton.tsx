import { StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { SIZES } from "@/theme/tokens";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { useControlColors } from "./Surface";
import type { PressHandler } from "./usePressGuard";

type IconButtonVariant = "primary" | "secondary" | "plain";

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: PressHandler;
  variant?: IconButtonVariant;
  /** A count drawn on the corner; 0 draws nothing. */
  badge?: number | undefined;
  disabled?: boolean | undefined;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  variant = "secondary",
  badge = 0,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const controlColors = useControlColors();
  const variantStyles: Record<IconButtonVariant, ViewStyle> = {
    primary: { backgroundColor: colors.primary },
    secondary: controlColors,
    plain: {},
  };

  return (
    <PressableScale
      {...pressableProps}
      role="button"
      aria-valuetext={badge > 0 ? `${badge} new` : undefined}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} size={22} color={variant === "primary" ? "onPrimary" : "textPrimary"} />
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 1,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -5, right: -5 },
});
