import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII } from "@/theme/tokens";

const THUMB_TRAVEL = 20;

/** Displays the value of a row that has the switch role. It is not a second control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.fill, borderColor: colors.textSecondary };
  const thumbStyle = { backgroundColor: isOn ? colors.onPrimary : colors.textSecondary };

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle, slideStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 4, borderRadius: RADII.pill, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
});
