import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";

interface DividerProps {
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isVertical = false, style }: DividerProps) {
  const { colors } = useTheme();
  const sizeStyle = isVertical ? styles.vertical : styles.horizontal;

  return <View style={[sizeStyle, { backgroundColor: colors.divider }, style]} />;
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: "stretch" },
  vertical: { width: 1, alignSelf: "stretch" },
});
