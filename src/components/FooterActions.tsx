import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

/** Lays buttons out side by side, and stacks them when the text is large or does not fit. */
export function FooterActions({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const cellStyle = [styles.cell, !isCompact && styles.equalCell];

  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!isLargeText && cellStyle}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, maxWidth: "100%" },
  equalCell: { minWidth: "48.5%" },
});
