import Svg, { Path } from "react-native-svg";

import type { TextFormat } from "@/platform/editor/protocol";
import { useTheme } from "@/theme/ThemeProvider";
import type { ColorToken } from "@/theme/tokens";

/** Ionicons has no text-format glyphs. These are strokes on a 24-unit grid. */
const GLYPHS: Record<TextFormat, { path: string; strokeWidth: number }> = {
  bold: {
    path: "M7.5 11.8h5a3.4 3.4 0 0 0 0-6.8h-5v14h5.9a3.6 3.6 0 0 0 0-7.2H12",
    strokeWidth: 2.5,
  },
  italic: { path: "M10.5 5h7M6.5 19h7M14 5l-4 14", strokeWidth: 1.7 },
  underline: { path: "M7.5 4.5V11a4.5 4.5 0 0 0 9 0V4.5M6 19.5h12", strokeWidth: 1.7 },
  heading: {
    path: "M7 5v14M17 5v14M7 12h10M5.3 5h3.4M15.3 5h3.4M5.3 19h3.4M15.3 19h3.4",
    strokeWidth: 1.7,
  },
  bulletList: {
    path: "M10 6.5h10M10 12h10M10 17.5h10M4.6 6.5a.5.5 0 1 1 0 .01M4.6 12a.5.5 0 1 1 0 .01M4.6 17.5a.5.5 0 1 1 0 .01",
    strokeWidth: 1.7,
  },
  orderedList: {
    path: "M11 6.5h9M11 12h9M11 17.5h9M4.2 5.6l1.6-1.1V10M4 15.2c.5-1.7 3.2-1.5 3.1.3C7 16.8 4.6 18 4 19.5h3.3",
    strokeWidth: 1.6,
  },
  blockquote: {
    path: "M10 12.5H6a1 1 0 0 1-1-1V8a1 1 0 0 1 1-1h3a1 1 0 0 1 1 1v5c0 2.5-1.3 4-3.5 4.5M19 12.5h-4a1 1 0 0 1-1-1V8a1 1 0 0 1 1-1h3a1 1 0 0 1 1 1v5c0 2.5-1.3 4-3.5 4.5",
    strokeWidth: 1.7,
  },
};

export function FormatIcon({ format, color }: { format: TextFormat; color: ColorToken }) {
  const { colors } = useTheme();
  const { path, strokeWidth } = GLYPHS[format];

  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
