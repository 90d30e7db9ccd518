import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

const MAX_ENVELOPE_WIDTH = 220;

/** Fits the wall to the window. Large text gets half the columns, so its captions have room. */
export function useWallLayout(): { columnCount: number; envelopeWidth: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  const contentWidth = width - insets.left - insets.right - 2 * SPACING.screen;
  const regularColumnCount = Math.ceil(contentWidth / MAX_ENVELOPE_WIDTH);
  const columnCount = isLargeText ? Math.ceil(regularColumnCount / 2) : regularColumnCount;
  const columnWidth = (contentWidth - (columnCount - 1) * SPACING.cardGap) / columnCount;
  return { columnCount, envelopeWidth: Math.min(columnWidth, MAX_ENVELOPE_WIDTH) };
}
