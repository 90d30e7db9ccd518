import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES, SPACING, STATIONERY_COLORS } from "@/theme/tokens";

import { AppText } from "../AppText";
import { PAPER_HEIGHT, PAPER_WIDTH } from "./geometry";
import type { EnvelopePose } from "./pose";

const LINE_WIDTHS = ["100%", "92%", "100%", "64%"] as const;

interface AnimatedPaperProps {
  title: string;
  pose: DerivedValue<EnvelopePose>;
  /** Points per geometry unit. */
  scale: number;
  /** The window y coordinate of the envelope's body. */
  bodyTop: number;
}

/** The letter. It is laid out as the reader's card, and scaled down to fit the envelope. */
export function AnimatedPaper({ title, pose, scale, bodyTop }: AnimatedPaperProps) {
  const { shadows } = useTheme();
  const readerTop = useSafeAreaInsets().top + SIZES.header + SPACING.xs;
  const width = useWindowDimensions().width - 2 * SPACING.screen;
  const insideScale = (PAPER_WIDTH * scale) / width;
  const frameStyle = {
    top: readerTop,
    width,
    height: (width * PAPER_HEIGHT) / PAPER_WIDTH,
    boxShadow: shadows.control,
  };
  const motionStyle = useAnimatedStyle(() => {
    const { offsetY, paperTop, readerTransition } = pose.value;
    const insideTop = bodyTop + (offsetY + paperTop) * scale;
    return {
      borderRadius: 12 + (RADII.card - 12) * readerTransition,
      transform: [
        { translateY: (insideTop - readerTop) * (1 - readerTransition) },
        { scale: insideScale + (1 - insideScale) * readerTransition },
      ],
    };
  });

  return (
    <Animated.View style={[styles.paper, frameStyle, motionStyle]}>
      <AppText variant="paperTitle" numberOfLines={2} allowFontScaling={false} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.lines}>
        {LINE_WIDTHS.map((lineWidth, index) => (
          <View key={index} style={[styles.line, { width: lineWidth }]} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: "absolute",
    left: SPACING.screen,
    padding: 23,
    backgroundColor: STATIONERY_COLORS.paper,
    transformOrigin: "top",
  },
  title: { color: STATIONERY_COLORS.text },
  lines: { flex: 1, justifyContent: "space-evenly" },
  line: { height: 5, borderRadius: RADII.pill, backgroundColor: STATIONERY_COLORS.line },
});
