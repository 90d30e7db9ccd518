import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";

import { useTheme } from "@/theme/ThemeProvider";
import type { ColorToken } from "@/theme/tokens";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
