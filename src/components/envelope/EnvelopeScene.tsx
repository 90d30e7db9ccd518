import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import type { LetterKind } from "@/domain/letter";
import { useTheme } from "@/theme/ThemeProvider";
import { ENVELOPE_PALETTES, SPACING } from "@/theme/tokens";

import { AnimatedPaper } from "./AnimatedPaper";
import { AnimatedWax } from "./AnimatedWax";
import {
  EnvelopeBack,
  EnvelopeClosedFlap,
  EnvelopeFront,
  EnvelopeOpenFlap,
} from "./EnvelopeLayers";
import { BODY_HEIGHT, BODY_WIDTH, CORNER_RADIUS, OPEN_FLAP_HEIGHT } from "./geometry";
import type { EnvelopePose } from "./pose";

const MAX_ENVELOPE_WIDTH = 300;

interface EnvelopeSceneProps {
  kind: LetterKind;
  title: string;
  caption?: ReactNode;
  pose: DerivedValue<EnvelopePose>;
}

/** Draws `pose` over the whole window. Each layer is a static SVG in a transformed view. */
export function EnvelopeScene({ kind, title, caption, pose }: EnvelopeSceneProps) {
  const { shadows } = useTheme();
  const windowSize = useWindowDimensions();
  const palette = ENVELOPE_PALETTES[kind];
  const width = Math.min(MAX_ENVELOPE_WIDTH, windowSize.width * 0.76);
  const scale = width / BODY_WIDTH;
  const height = BODY_HEIGHT * scale;
  const bodyTop = windowSize.height * 0.46 - height / 2;
  const bodyFrame = { top: bodyTop, left: (windowSize.width - width) / 2, width, height };
  const exitDistance = windowSize.height - bodyTop + OPEN_FLAP_HEIGHT * scale;
  const flapHeight = OPEN_FLAP_HEIGHT * scale;

  const bodyStyle = useAnimatedStyle(() => {
    const { offsetY, readerTransition } = pose.value;
    return { transform: [{ translateY: offsetY * scale + exitDistance * readerTransition }] };
  });
  // The flap rotates about the body's top edge. The cosine of its angle is its projected length:
  // positive in front of the body, negative behind the paper.
  const closedFlapStyle = useAnimatedStyle(() => {
    const projection = Math.cos(Math.PI * pose.value.flapOpenness);
    return { opacity: projection > 0 ? 1 : 0, transform: [{ scaleY: Math.abs(projection) }] };
  });
  const openFlapStyle = useAnimatedStyle(() => {
    const projection = Math.cos(Math.PI * pose.value.flapOpenness);
    return { opacity: projection < 0 ? 1 : 0, transform: [{ scaleY: Math.abs(projection) }] };
  });
  const captionStyle = useAnimatedStyle(() => ({
    opacity: pose.value.captionOpacity,
    transform: [{ translateY: (1 - pose.value.captionOpacity) * SPACING.sm }],
  }));

  const bodyCanvas = { width, height, viewBox: `0 0 ${BODY_WIDTH} ${BODY_HEIGHT}` };
  const shadowStyle = { borderRadius: CORNER_RADIUS * scale, boxShadow: shadows.envelope };

  return (
    <View aria-hidden style={styles.scene}>
      <Animated.View style={[styles.layer, bodyFrame, shadowStyle, bodyStyle]}>
        {/* The canvas is centred on the top edge, so that the default transform origin is the hinge. */}
        <Animated.View style={[styles.layer, { top: -flapHeight }, openFlapStyle]}>
          <Svg
            width={width}
            height={2 * flapHeight}
            viewBox={`0 ${-OPEN_FLAP_HEIGHT} ${BODY_WIDTH} ${2 * OPEN_FLAP_HEIGHT}`}
          >
            <EnvelopeOpenFlap palette={palette} />
          </Svg>
        </Animated.View>
        <View>
          <Svg {...bodyCanvas}>
            <EnvelopeBack palette={palette} />
          </Svg>
        </View>
      </Animated.View>
      <AnimatedPaper title={title} pose={pose} scale={scale} bodyTop={bodyTop} />
      <Animated.View style={[styles.layer, bodyFrame, bodyStyle]}>
        <Svg {...bodyCanvas}>
          <EnvelopeFront palette={palette} />
        </Svg>
        <Animated.View style={[styles.closedFlap, closedFlapStyle]}>
          <Svg {...bodyCanvas}>
            <EnvelopeClosedFlap palette={palette} />
          </Svg>
        </Animated.View>
        <AnimatedWax pose={pose} scale={scale} />
      </Animated.View>
      <Animated.View style={[styles.caption, { top: bodyTop + height + 36 }, captionStyle]}>
        {caption}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  layer: { position: "absolute" },
  closedFlap: { position: "absolute", inset: 0, transformOrigin: "top" },
  caption: { position: "absolute", left: SPACING.xl, right: SPACING.xl, gap: SPACING.xs },
});
