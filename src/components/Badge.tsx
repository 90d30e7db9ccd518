import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

import { AppText } from "./AppText";

const MAX_DISPLAYED_COUNT = 99;

/** A count on the accent colour. Renders nothing when `count` is 0. */
export function Badge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
