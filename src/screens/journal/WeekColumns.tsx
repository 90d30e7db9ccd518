import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DAYS_PER_WEEK } from "@/domain/calendar";
import { SIZES, SPACING } from "@/theme/tokens";

/** Extends into the padding of a `WeekCard`, so that each of seven columns is a touch target wide. */
export function WeekColumns({ children }: { children: ReactNode }) {
  return (
    <View style={styles.container}>
      <View style={styles.columns}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", marginHorizontal: -SPACING.sm },
  columns: { width: "100%", minWidth: DAYS_PER_WEEK * SIZES.touchTarget },
});
