import { Pressable, StyleSheet } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";

import { useOverlayProgress } from "./OverlayLayer";

/** Dims the screen behind a panel. Screen readers use the panel's own close button instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const progress = useOverlayProgress();

  // The second tap of a double tap on the opener lands here during the enter transition.
  function handlePress() {
    if (progress.get() === 1) onPress();
  }

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
