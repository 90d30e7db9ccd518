import { BACKGROUND_GRADIENTS, COLORS, type ColorToken } from "./tokens";

const MIN_CONTRAST_RATIO = 4.5;

/** Parses "#RRGGBB" or "rgba(r, g, b, a)". */
function parseColor(color: string): { channels: number[]; alpha: number } {
  if (color.startsWith("#")) return { channels: [...Buffer.from(color.slice(1), "hex")], alpha: 1 };
  const values = color.slice("rgba(".length, -1).split(",").map(Number);
  return { channels: values.slice(0, 3), alpha: values[3] };
}

/** Returns the WCAG relative luminance of `layers`, composited from first (bottom) to last. */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundLayers: string[]): number {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS: ColorToken[] = [
  "textPrimary",
  "textSecondary",
  "accent",
  "danger",
  "warning",
  "success",
];

/** Each case is a text colour and the surfaces between it and the backdrop, bottom first. */
const CASES: [ColorToken, ColorToken[]][] = [
  ...TEXT_TOKENS.flatMap((text): [ColorToken, ColorToken[]][] => [
    [text, []],
    [text, ["card"]],
    [text, ["sheet"]],
    [text, ["sheet", "fill"]],
    [text, ["paper"]],
  ]),
  ["textPrimary", ["card", "control"]],
  ["textOnControl", ["card", "control"]],
  ["textPrimary", ["control"]],
  ["textOnControl", ["control"]],
  ["textOnControl", ["segmentTrack"]],
  ["textOnControl", ["card", "segmentTrack"]],
  ["textPrimary", ["dangerSurface"]],
  ["textPrimary", ["warningSurface"]],
  ["onPrimary", ["primary"]],
  ["onAccent", ["accent"]],
  ["onDanger", ["danger"]],
];

test("getContrastRatio returns 21 for black on white", () => {
  expect(getContrastRatio("#000000", ["#FFFFFF"])).toBeCloseTo(21);
});

describe.each(["light", "dark"] as const)("%s scheme", (colorScheme) => {
  const colors = COLORS[colorScheme];
  const backdropColors = [colors.background, ...BACKGROUND_GRADIENTS[colorScheme]];

  test.each(CASES)("%s on %j has a contrast of 4.5:1 over every gradient", (text, surfaces) => {
    const ratios = backdropColors.map((backdropColor) =>
      getContrastRatio(colors[text], [backdropColor, ...surfaces.map((token) => colors[token])]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
