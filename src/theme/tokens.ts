import type { TextStyle } from "react-native";

import { ENVELOPE_COLORS } from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";

export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#F5F1F3",
  card: "rgba(255, 255, 255, 0.6)",
  cardBorder: "rgba(255, 255, 255, 0.85)",
  control: "rgba(255, 255, 255, 0.72)",
  /** Fill for a control on `sheet` or `paper`, a progress track or a selected row. */
  fill: "rgba(39, 34, 47, 0.07)",
  segmentTrack: "rgba(255, 255, 255, 0.32)",
  sheet: "#F9F6FA",
  paper: "#FFFCF6",
  textPrimary: "#27222F",
  textSecondary: "#5A5468",
  /** Secondary text on a `control`, which lightens the dark backdrop too much for `textSecondary`. */
  textOnControl: "#534D61",
  primary: "#2F2A39",
  onPrimary: "#FAF8FC",
  accent: "#A3303F",
  onAccent: "#FFFFFF",
  danger: "#A8231B",
  onDanger: "#FFFFFF",
  dangerSurface: "#FBE6E3",
  warning: "#744A00",
  warningSurface: "#FBEFD3",
  success: "#1F6244",
  divider: "rgba(39, 34, 47, 0.11)",
  scrim: "rgba(28, 23, 36, 0.44)",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

const DARK_COLORS: Colors = {
  background: "#16131C",
  card: "rgba(255, 255, 255, 0.07)",
  cardBorder: "rgba(255, 255, 255, 0.1)",
  control: "rgba(255, 255, 255, 0.11)",
  fill: "rgba(255, 255, 255, 0.09)",
  segmentTrack: "rgba(255, 255, 255, 0.09)",
  sheet: "#211D29",
  paper: "#26212E",
  textPrimary: "#F3F0F7",
  textSecondary: "#B7B0C5",
  textOnControl: "#D2CCDD",
  primary: "#F0EBF6",
  onPrimary: "#221E2A",
  accent: "#F29AA4",
  onAccent: "#221E2A",
  danger: "#FFA69E",
  onDanger: "#2B1210",
  dangerSurface: "#43242A",
  warning: "#F2CD84",
  warningSurface: "#3B3022",
  success: "#9BDBB9",
  divider: "rgba(255, 255, 255, 0.12)",
  scrim: "rgba(6, 4, 10, 0.64)",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Centre colours of the backdrop's radials: top left, top right, middle left, bottom right. */
export const BACKGROUND_GRADIENTS = {
  light: ["#F9E4C8", "#F6D2D9", "#DFD7F2", "#CFE0F1"],
  dark: ["#3A2C2A", "#3B2434", "#292447", "#1C2D42"],
} as const;

/** `boxShadow` values. Android's `elevation` would show through a translucent card. */
export const SHADOWS = {
  light: {
    card: "0 8px 20px -6px rgba(60, 44, 84, 0.13)",
    control: "0 2px 6px rgba(60, 44, 84, 0.14)",
    envelope: "0 6px 14px -3px rgba(60, 44, 84, 0.26)",
    overlay: "0 12px 40px rgba(28, 23, 36, 0.24)",
  },
  dark: {
    card: "0 8px 20px -6px rgba(0, 0, 0, 0.3)",
    control: "0 2px 6px rgba(0, 0, 0, 0.3)",
    envelope: "0 6px 14px -3px rgba(0, 0, 0, 0.55)",
    overlay: "0 12px 40px rgba(0, 0, 0, 0.55)",
  },
};

export interface EnvelopePalette {
  front: string;
  flap: string;
  inside: string;
}

export const ENVELOPE_PALETTES = {
  date: { front: ENVELOPE_COLORS.date, flap: "#AFC8EB", inside: "#8FAEDC" },
  mood: { front: ENVELOPE_COLORS.mood, flap: "#F0B9C4", inside: "#E09BAA" },
  event: { front: ENVELOPE_COLORS.event, flap: "#EED296", inside: "#DBB86E" },
  draft: { front: "#E9E5EE", flap: "#DAD4E2", inside: "#BDB4CB" },
} satisfies Record<string, EnvelopePalette>;

/** The sheet inside an envelope. It is an illustration, so it is the same in both schemes. */
export const STATIONERY_COLORS = {
  paper: "#FFFCF6",
  line: "#DACFC0",
  text: "#27222F",
  highlight: "#FFFFFF",
  shadow: "#3C2C54",
};

export const WAX_COLORS = {
  base: "#AE3444",
  light: "#CB5462",
  dark: "#8A2232",
  emblem: "#F8D3D0",
};

export const MOOD_COLORS: Record<MoodKey, string> = {
  joyful: "#F6D77A",
  calm: "#A9D8C6",
  tired: "#CFC6DD",
  anxious: "#F4BE98",
  sad: "#A9C3EA",
  angry: "#EFA3A3",
  hopeful: "#C8E09B",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 20, cardGap: 12 } as const;

export const RADII = { tile: 14, field: 18, card: 26, sheet: 30, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 50, header: 72, row: 64, iconTile: 40 } as const;

/** The window width below which components use their compact layout. */
export const COMPACT_WIDTH = 360;

/** The system font scale from which side-by-side layouts stack vertically. */
export const LARGE_FONT_SCALE = 1.3;

/** One family per weight and style: Android does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "GolosText_400Regular",
  semibold: "GolosText_600SemiBold",
  bold: "GolosText_700Bold",
  paperRegular: "Literata_400Regular",
  paperItalic: "Literata_400Regular_Italic",
  paperBold: "Literata_700Bold",
  paperBoldItalic: "Literata_700Bold_Italic",
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 29, lineHeight: 34, letterSpacing: -0.7 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  paperTitle: { fontFamily: FONT_FAMILIES.paperBold, fontSize: 24, lineHeight: 31 },
  paperBody: { fontFamily: FONT_FAMILIES.paperRegular, fontSize: 17, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
