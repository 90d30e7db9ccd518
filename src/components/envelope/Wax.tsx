import { useId } from "react";
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { STATIONERY_COLORS, WAX_COLORS } from "@/theme/tokens";

import { HOURGLASS_FRAME, HOURGLASS_SAND, WAX_OUTLINE } from "./paths";

// Both components are centred on the origin and fit within WAX_RADIUS.

const CRACK = "M2-24L-2-11L3-4L-3 4L2 11L-1 24";
const HALF_CLIP_PATHS = { left: `${CRACK}H-24V-24Z`, right: `${CRACK}H24V-24Z` };

/** The wax seal with its hourglass. */
export function Wax() {
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.8} y2={1}>
          <Stop offset={0} stopColor={WAX_COLORS.light} />
          <Stop offset={0.5} stopColor={WAX_COLORS.base} />
          <Stop offset={1} stopColor={WAX_COLORS.dark} />
        </LinearGradient>
      </Defs>
      <Path
        d={WAX_OUTLINE}
        transform="translate(0.4 2)"
        fill={STATIONERY_COLORS.shadow}
        fillOpacity={0.24}
      />
      <Path d={WAX_OUTLINE} fill={`url(#${gradientId})`} />
      <Circle cx={0.4} cy={0.6} r={14} fill={WAX_COLORS.light} />
      <Circle cx={-0.2} cy={-0.3} r={13.8} fill={WAX_COLORS.dark} />
      <Circle cx={0.2} cy={0.4} r={13} fill={WAX_COLORS.base} />
      <Path
        d="M-15.4-6.5A16.7 16.7 0 0 1-6-15.6"
        fill="none"
        stroke={STATIONERY_COLORS.highlight}
        strokeOpacity={0.4}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d={HOURGLASS_FRAME}
        fill="none"
        stroke={WAX_COLORS.emblem}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <Path d={HOURGLASS_SAND} fill={WAX_COLORS.emblem} />
    </G>
  );
}

/** One side of the seal, cut along the crack. */
export function WaxHalf({ side }: { side: keyof typeof HALF_CLIP_PATHS }) {
  const clipPathId = useId();

  return (
    <G>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={HALF_CLIP_PATHS[side]} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        <Wax />
      </G>
    </G>
  );
}
