import { useEffect } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";

const SPINNER_DELAY_MS = 300;

/** A spinner that fades in after a delay, so that a fast load shows none. */
export function LoadingState({ message }: { message?: string }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(withDelay(SPINNER_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={message ?? "Loading"} style={styles.container}>
      <Animated.View style={[styles.content, fadeStyle]}>
        <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  content: { alignItems: "center", gap: SPACING.md },
});
