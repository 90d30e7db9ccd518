import { useId } from "react";
import { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { type EnvelopePalette, STATIONERY_COLORS } from "@/theme/tokens";

import { BODY_HEIGHT, BODY_WIDTH, CORNER_RADIUS, PAPER_HEIGHT, PAPER_WIDTH } from "./geometry";
import {
  BACK_LINER,
  BOTTOM_FOLD,
  BOTTOM_FOLD_EDGE,
  CLOSED_FLAP,
  CLOSED_FLAP_EDGE,
  CLOSED_FLAP_SHADOW,
  OPEN_FLAP,
  OPEN_FLAP_LINER,
  SIDE_FOLDS,
  SIDE_FOLDS_SHADOW,
} from "./paths";

// Each layer is an SVG group in the coordinates of geometry.ts. Back to front, the order is:
// open flap, back, paper, front, closed flap, wax.

const { highlight, shadow } = STATIONERY_COLORS;

interface LayerProps {
  palette: EnvelopePalette;
}

export function EnvelopeOpenFlap({ palette }: LayerProps) {
  return (
    <G>
      <Path d={OPEN_FLAP} fill={palette.flap} />
      <Path d={OPEN_FLAP_LINER} fill={palette.inside} />
    </G>
  );
}

export function EnvelopeBack({ palette }: LayerProps) {
  return (
    <G>
      <Rect width={BODY_WIDTH} height={BODY_HEIGHT} rx={CORNER_RADIUS} fill={palette.flap} />
      <Path d={BACK_LINER} fill={palette.inside} />
    </G>
  );
}

/** The folded letter. `top` is the y coordinate of its upper edge. */
export function EnvelopePaper({ top }: { top: number }) {
  const sheet = {
    x: (BODY_WIDTH - PAPER_WIDTH) / 2,
    width: PAPER_WIDTH,
    height: PAPER_HEIGHT,
    rx: 6,
  };

  return (
    <G transform={`translate(0 ${top})`}>
      <Rect {...sheet} fill="none" stroke={shadow} strokeOpacity={0.08} strokeWidth={2} />
      <Rect {...sheet} fill={STATIONERY_COLORS.paper} />
      <Path
        d="M36 20H84M36 35H164M36 48H156M36 61H164M36 74H132"
        stroke={STATIONERY_COLORS.line}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

export function EnvelopeFront({ palette }: LayerProps) {
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={highlight} stopOpacity={0.3} />
          <Stop offset={1} stopColor={highlight} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={SIDE_FOLDS_SHADOW} fill={shadow} fillOpacity={0.08} />
      <Path d={SIDE_FOLDS} fill={palette.front} />
      <Path
        d={BOTTOM_FOLD_EDGE}
        fill="none"
        stroke={palette.inside}
        strokeOpacity={0.5}
        strokeWidth={2}
      />
      <Path d={BOTTOM_FOLD} fill={palette.front} />
      <Path d={BOTTOM_FOLD} fill={`url(#${gradientId})`} />
    </G>
  );
}

export function EnvelopeClosedFlap({ palette }: LayerProps) {
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={highlight} stopOpacity={0.14} />
          <Stop offset={0.8} stopColor={highlight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={CLOSED_FLAP_SHADOW} fill={palette.inside} fillOpacity={0.55} />
      <Path d={CLOSED_FLAP} fill={palette.flap} />
      <Path d={CLOSED_FLAP} fill={`url(#${gradientId})`} />
      <Path
        d={CLOSED_FLAP_EDGE}
        fill="none"
        stroke={highlight}
        strokeOpacity={0.5}
        strokeWidth={0.8}
      />
    </G>
  );
}
