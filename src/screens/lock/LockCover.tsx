import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Envelope } from "@/components/Envelope";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/theme/tokens";

/** An opaque screen. The envelope keeps its position whether or not `children` are below it. */
export function LockCover({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <View style={[styles.brand, { minHeight: height / 2 }]}>
          <Envelope kind="mood" state="sealed" width={184} />
          <AppText variant="title">Dear Later</AppText>
        </View>
        <View style={styles.controls}>{children}</View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", justifyContent: "flex-end", gap: 32 },
  controls: { flexGrow: 1, gap: SPACING.md },
});
