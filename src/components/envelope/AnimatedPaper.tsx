import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isRightToLeftText } from "@/domain/textDirection";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES, SPACING, STATIONERY_COLORS } from "@/theme/tokens";

import { AppText } from "../AppText";
import { PAPER_HEIGHT, PAPER_WIDTH } from "./geometry";
import type { EnvelopePose } from "./pose";

const LINE_WIDTHS = ["100%", "92%", "100%", "64%"] as const;
const INSIDE_CORNER_RADIUS = 12;
const READER_CORNER_RADIUS = RADII.card;
/** The padding and border of the reader's card, so that the two titles coincide. */
const PADDING = 23;

function getCornerRadius(readerTransition: number): number {
  "worklet";
  return INSIDE_CORNER_RADIUS + (READER_CORNER_RADIUS - INSIDE_CORNER_RADIUS) * readerTransition;
}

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
  const { colors, shadows } = useTheme();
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
      borderRadius: getCornerRadius(readerTransition),
      transform: [
        { translateY: (insideTop - readerTop) * (1 - readerTransition) },
        { scale: insideScale + (1 - insideScale) * readerTransition },
      ],
    };
  });
  const readerSheetStyle = useAnimatedStyle(() => {
    const { readerTransition } = pose.value;
    return { opacity: readerTransition, borderRadius: getCornerRadius(readerTransition) };
  });

  return (
    <Animated.View style={[styles.paper, frameStyle, motionStyle]}>
      <PaperTitle title={title} color={STATIONERY_COLORS.text} />
      <View style={styles.lines}>
        {LINE_WIDTHS.map((lineWidth, index) => (
          <View key={index} style={[styles.line, { width: lineWidth }]} />
        ))}
      </View>
      {/* The sheet takes the reader's colours as it rises; they differ in the dark scheme. */}
      <Animated.View
        style={[styles.readerSheet, { backgroundColor: colors.paper }, readerSheetStyle]}
      >
        <PaperTitle title={title} color={colors.textPrimary} />
      </Animated.View>
    </Animated.View>
  );
}

function PaperTitle({ title, color }: { title: string; color: string }) {
  return (
    <AppText
      variant="paperTitle"
      align={isRightToLeftText(title) ? "right" : "left"}
      numberOfLines={2}
      allowFontScaling={false}
      style={{ color }}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: "absolute",
    left: SPACING.screen,
    padding: PADDING,
    backgroundColor: STATIONERY_COLORS.paper,
    transformOrigin: "top",
  },
  // The negative inset covers the antialiased edge of the sheet below.
  readerSheet: { position: "absolute", inset: -1, padding: PADDING + 1 },
  lines: { flex: 1, justifyContent: "space-evenly" },
  line: { height: 5, borderRadius: RADII.pill, backgroundColor: STATIONERY_COLORS.line },
});
