import { Pressable, StyleSheet } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";

/** Dims the screen behind a panel. Screen readers use the panel's own close button instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
