import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

interface ProgressBarProps {
  /** A fraction from 0 to 1. NaN, as from 0 / 0, is drawn as 0. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = clamp(progress || 0, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, alignSelf: "stretch", borderRadius: RADII.pill, overflow: "hidden" },
  bar: { height: "100%", borderRadius: RADII.pill },
});
