import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useControlColors } from "@/components/Surface";
import { RADII, SPACING } from "@/theme/tokens";

/** Selectable, so that the key can be copied. Lines break at its dashes. */
export function RecoveryKeyText({ recoveryKey }: { recoveryKey: string }) {
  const { backgroundColor } = useControlColors();

  return (
    <View style={[styles.box, { backgroundColor }]}>
      <AppText selectable variant="button" align="center" style={styles.key}>
        {recoveryKey}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", padding: SPACING.lg, borderRadius: RADII.field },
  // The width gives lines of four and three groups.
  key: { maxWidth: 260, letterSpacing: 1.5, lineHeight: 26, fontVariant: ["tabular-nums"] },
});
