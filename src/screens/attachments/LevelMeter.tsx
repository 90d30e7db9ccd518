import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

import { LEVEL_COUNT } from "./useRecorder";

const HEIGHT = 64;
const BAR_WIDTH = 4;

/** Draws `levels`, each from 0 to 1, as bars that enter from the right. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const level = levels[index - (LEVEL_COUNT - levels.length)];
        const height = Math.max(BAR_WIDTH, (level ?? 0) * HEIGHT);
        const backgroundColor = level === undefined ? colors.divider : colors.accent;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: HEIGHT,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill },
});
