import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme/ThemeProvider";
import { BACKGROUND_GRADIENTS } from "@/theme/tokens";

/** The pastel gradient. It fills its parent, behind the siblings that follow it. */
export const Backdrop = memo(function Backdrop() {
  const { colors, colorScheme } = useTheme();
  const idPrefix = useId();
  const [topLeft, topRight, middleLeft, bottomRight] = BACKGROUND_GRADIENTS[colorScheme];
  const radials = [
    { id: `${idPrefix}0`, color: topLeft, cx: 10, cy: 6, r: 95 },
    { id: `${idPrefix}1`, color: topRight, cx: 104, cy: 48, r: 85 },
    { id: `${idPrefix}2`, color: middleLeft, cx: -4, cy: 122, r: 85 },
    { id: `${idPrefix}3`, color: bottomRight, cx: 100, cy: 188, r: 90 },
  ];

  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          {radials.map(({ id, color, ...circle }) => (
            <RadialGradient key={id} id={id} gradientUnits="userSpaceOnUse" {...circle}>
              <Stop offset={0} stopColor={color} />
              <Stop offset={0.45} stopColor={color} stopOpacity={0.62} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {radials.map(({ id }) => (
          <Rect key={id} width={100} height={200} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none" },
});
