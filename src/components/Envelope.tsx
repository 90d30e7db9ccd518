import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import type { LetterKind, LetterState } from "@/domain/letter";
import { useTheme } from "@/theme/ThemeProvider";
import { ENVELOPE_PALETTES } from "@/theme/tokens";

import {
  EnvelopeBack,
  EnvelopeClosedFlap,
  EnvelopeFront,
  EnvelopeOpenFlap,
  EnvelopePaper,
} from "./envelope/EnvelopeLayers";
import {
  BODY_HEIGHT,
  BODY_WIDTH,
  CORNER_RADIUS,
  OPEN_FLAP_HEIGHT,
  WAX_CENTER_Y,
} from "./envelope/geometry";
import { Wax } from "./envelope/Wax";

const PAPER_TOPS = { draft: -12, unlocked: -24, read: 8 };

/** Below this width the envelope has a smaller shadow and a proportionally larger seal. */
const THUMBNAIL_WIDTH = 80;

interface EnvelopeProps {
  kind: LetterKind;
  state: LetterState;
  width: number;
  /** Gives a sealed envelope the height of an open one, so that a grid's rows align. */
  reservesFlapSpace?: boolean;
}

/** A letter's envelope. It is decorative: state the kind or state in adjacent text. */
export const Envelope = memo(function Envelope({
  kind,
  state,
  width,
  reservesFlapSpace = false,
}: EnvelopeProps) {
  const { shadows } = useTheme();
  const palette = ENVELOPE_PALETTES[state === "draft" ? "draft" : kind];
  const isSealed = state === "sealed";
  const isThumbnail = width < THUMBNAIL_WIDTH;
  const scale = width / BODY_WIDTH;
  const flapSpace = isSealed && !reservesFlapSpace ? 0 : OPEN_FLAP_HEIGHT;
  const height = (flapSpace + BODY_HEIGHT) * scale;
  const shadowStyle = {
    height: BODY_HEIGHT * scale,
    borderRadius: CORNER_RADIUS * scale,
    boxShadow: isThumbnail ? shadows.control : shadows.envelope,
  };

  return (
    <View aria-hidden style={{ width, height }}>
      <View style={[styles.shadow, shadowStyle]} />
      <View>
        <Svg
          width={width}
          height={height}
          viewBox={`0 ${-flapSpace} ${BODY_WIDTH} ${flapSpace + BODY_HEIGHT}`}
        >
          {!isSealed && (
            <G>
              <EnvelopeOpenFlap palette={palette} />
              <EnvelopeBack palette={palette} />
              <EnvelopePaper top={PAPER_TOPS[state]} />
            </G>
          )}
          <EnvelopeFront palette={palette} />
          {isSealed && (
            <G>
              <EnvelopeClosedFlap palette={palette} />
              <G
                transform={`translate(${BODY_WIDTH / 2} ${WAX_CENTER_Y}) scale(${isThumbnail ? 1.3 : 1})`}
              >
                <Wax />
              </G>
            </G>
          )}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shadow: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
