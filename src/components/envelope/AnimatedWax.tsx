import { StyleSheet, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { WAX_COLORS } from "@/theme/tokens";

import { BODY_WIDTH, WAX_CENTER_Y, WAX_RADIUS } from "./geometry";
import type { EnvelopePose } from "./pose";
import { Wax, WaxHalf } from "./Wax";

const VIEW_BOX = `${-WAX_RADIUS} ${-WAX_RADIUS} ${2 * WAX_RADIUS} ${2 * WAX_RADIUS}`;

interface AnimatedWaxProps {
  pose: DerivedValue<EnvelopePose>;
  /** Points per geometry unit. */
  scale: number;
}

/** The seal, its two halves and the ripple, positioned on the envelope's body. */
export function AnimatedWax({ pose, scale }: AnimatedWaxProps) {
  const size = 2 * WAX_RADIUS * scale;
  const frameStyle = {
    left: (BODY_WIDTH / 2 - WAX_RADIUS) * scale,
    top: (WAX_CENTER_Y - WAX_RADIUS) * scale,
    width: size,
    height: size,
  };
  const rippleStyle = useAnimatedStyle(() => {
    const { ripple } = pose.value;
    return {
      opacity: ripple > 0 ? 0.4 * (1 - ripple) : 0,
      transform: [{ scale: 0.8 + 1.7 * Math.sqrt(ripple) }],
    };
  });
  const wholeStyle = useAnimatedStyle(() => {
    const { waxOpacity, waxScale, waxSeparation } = pose.value;
    return { opacity: waxSeparation > 0 ? 0 : waxOpacity, transform: [{ scale: waxScale }] };
  });

  return (
    <View style={[styles.frame, frameStyle]}>
      <Animated.View style={[styles.ripple, { borderRadius: size / 2 }, rippleStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, wholeStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Wax />
        </Svg>
      </Animated.View>
      <FallingHalf side="left" pose={pose} size={size} />
      <FallingHalf side="right" pose={pose} size={size} />
    </View>
  );
}

interface FallingHalfProps {
  side: "left" | "right";
  pose: DerivedValue<EnvelopePose>;
  size: number;
}

function FallingHalf({ side, pose, size }: FallingHalfProps) {
  const direction = side === "left" ? -1 : 1;
  const fallStyle = useAnimatedStyle(() => {
    const { waxOpacity, waxScale, waxSeparation } = pose.value;
    return {
      opacity: waxSeparation > 0 ? waxOpacity : 0,
      transform: [
        { translateX: direction * size * 0.6 * waxSeparation },
        // A parabola: the half rises briefly, then falls.
        { translateY: size * waxSeparation * (2 * waxSeparation - 0.7) },
        { rotate: `${direction * 50 * waxSeparation}deg` },
        { scale: waxScale },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fallStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <WaxHalf side={side} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
  ripple: { position: "absolute", inset: 0, borderWidth: 1, borderColor: WAX_COLORS.base },
});
