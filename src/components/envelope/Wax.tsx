import { useId } from "react";
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { STATIONERY_COLORS, WAX_COLORS } from "@/theme/tokens";

// Both components are centred on the origin and fit within WAX_RADIUS.

const OUTLINE =
  "M0-20C4-20.5 6-18 9.5-17.2C14-16.2 16-13.5 16.8-10C17.6-6.5 20.6-4.5 20.3 0" +
  "C20 4 17.8 5.8 17.2 9.3C16.4 14 13.5 16 9.8 16.9C6 17.8 4.5 20.5 0 20.2" +
  "C-4 20-6 17.8-9.8 17.3C-14.5 16.6-16.2 13-17 9.5C-17.8 6-20.6 4-20.2-0.5" +
  "C-19.8-4.5-17.6-6-16.8-9.6C-15.8-14-13-16-9.5-16.8C-6-17.6-4-19.5 0-20Z";
const HOURGLASS_FRAME =
  "M-5.8-8H5.8M-5.8 8H5.8M-4.4-8C-4.4-3-1-2-1 0S-4.4 3-4.4 8M4.4-8C4.4-3 1-2 1 0S4.4 3 4.4 8";
const HOURGLASS_SAND = "M-2.6-4.4H2.6L0-1.2ZM-3.4 7.5Q0 1.8 3.4 7.5Z";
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
        d={OUTLINE}
        transform="translate(0.4 2)"
        fill={STATIONERY_COLORS.shadow}
        fillOpacity={0.24}
      />
      <Path d={OUTLINE} fill={`url(#${gradientId})`} />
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
