import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

import { PressableScale } from "./PressableScale";
import { OpaqueSurface } from "./Surface";
import type { PressHandler } from "./usePressGuard";

type CardProps = {
  variant?: "translucent" | "paper";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: PressHandler; label: string } | { onPress?: never; label?: never });

/** A padded, rounded surface. With `onPress` it is one button, and `label` is required. */
export function Card({ variant = "translucent", style, children, onPress, label }: CardProps) {
  const { colors, shadows } = useTheme();
  const isPaper = variant === "paper";
  const content = isPaper ? <OpaqueSurface>{children}</OpaqueSurface> : children;
  const cardStyle = [
    styles.card,
    isPaper && styles.paper,
    {
      backgroundColor: isPaper ? colors.paper : colors.card,
      borderColor: colors.cardBorder,
      boxShadow: shadows.card,
    },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{content}</View>;

  return (
    <PressableScale role="button" label={label} onPress={onPress} style={cardStyle}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: RADII.card, borderWidth: 1 },
  paper: { padding: 22 },
});
