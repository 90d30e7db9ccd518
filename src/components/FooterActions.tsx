import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/theme/useIsLargeText";

/** Lays buttons out side by side, and stacks them when the text is large or does not fit. */
export function FooterActions({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!isLargeText && styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, minWidth: "42%", maxWidth: "100%" },
});
