import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";

import { Card } from "@/components/Card";
import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";

interface WeekCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card around `WeekColumns`. Below `COMPACT_WIDTH` they fit only if it spans the window. */
export function WeekCard({ style, children }: WeekCardProps) {
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  return <Card style={[style, isCompact && styles.fullWidth]}>{children}</Card>;
}

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -SPACING.screen,
    paddingHorizontal: SPACING.screen,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
