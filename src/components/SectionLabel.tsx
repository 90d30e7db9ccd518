import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";

/** The overline above a group of cards or controls. */
export function SectionLabel({ children }: { children: ReactNode }) {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
