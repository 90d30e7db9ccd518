import { Text, type TextProps } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { type ColorToken, type TextVariant, TYPOGRAPHY } from "@/theme/tokens";

const HEADING_VARIANTS: TextVariant[] = ["title", "headline", "heading", "paperTitle"];

/** Headings start large, so they scale less than body text, as the system's own styles do. */
const MAX_HEADING_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "left" | "center" | "right";
}

/** Themed text. The title, headline, heading and paperTitle variants have the heading role. */
export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
