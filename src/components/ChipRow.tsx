import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

interface ChipRowProps {
  /** Scrolls on one line and extends over the screen padding. By default the chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps) {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
