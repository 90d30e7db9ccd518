import { useId } from "react";
import { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { type EnvelopePalette, STATIONERY_COLORS } from "@/theme/tokens";

import { BODY_HEIGHT, BODY_WIDTH, CORNER_RADIUS, PAPER_HEIGHT, PAPER_WIDTH } from "./geometry";

// Each layer is an SVG group in the coordinates of geometry.ts. Back to front, the order is:
// open flap, back, paper, front, closed flap, wax.

const { highlight, shadow } = STATIONERY_COLORS;

const SIDE_FOLDS = "M0 7L100 80L200 7V123Q200 132 191 132H9Q0 132 0 123Z";
const BOTTOM_FOLD =
  "M2.5 129.5L89 68Q100 60.5 111 68L197.5 129.5Q195 132 191 132H9Q5 132 2.5 129.5Z";
const BOTTOM_FOLD_EDGE = "M3 129L89 68Q100 60.5 111 68L197 129";
const CLOSED_FLAP = "M9 0H191Q200 0 200 9Q200 12 196 15L112 81Q100 90 88 81L4 15Q0 12 0 9Q0 0 9 0Z";
const CLOSED_FLAP_EDGE = "M4 15L88 81Q100 90 112 81L196 15";
const CLOSED_FLAP_SHADOW = "M0 10L87 84Q100 94 113 84L200 10Z";
const OPEN_FLAP = "M0 10V6Q0 1 5 -1.5L89 -41.5Q100 -46.5 111 -41.5L195 -1.5Q200 1 200 6V10Z";
const OPEN_FLAP_LINER = "M10 10V4L92 -35Q100 -38.5 108 -35L190 4V10Z";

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
      <Rect x={10} width={BODY_WIDTH - 20} height={BODY_HEIGHT - 10} fill={palette.inside} />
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
      <Path d="M0 7L100 77L200 7L100 84Z" fill={shadow} fillOpacity={0.07} />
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
          <Stop offset={0} stopColor={highlight} stopOpacity={0.22} />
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
