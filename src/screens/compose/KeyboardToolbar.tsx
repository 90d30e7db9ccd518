import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { FormatToolbar, TOOLBAR_ROW_WIDTH } from "./FormatToolbar";
import type { RichTextEditor } from "./useRichTextEditor";

const BAR_MARGIN = SPACING.xs;

export function useHasRoomForUndo(): boolean {
  return useWindowDimensions().width >= TOOLBAR_ROW_WIDTH + 2 * BAR_MARGIN;
}

/** The format toolbar as it sits above the keyboard. */
export function KeyboardToolbar({ editor }: { editor: RichTextEditor }) {
  const { colors, shadows } = useTheme();
  const hasUndo = useHasRoomForUndo();
  // A border would take width from the buttons, so the outline is a shadow.
  const boxShadow = `0 0 0 1px ${colors.cardBorder}, ${shadows.control}`;

  return (
    <View style={[styles.bar, { backgroundColor: colors.sheet, boxShadow }]}>
      <FormatToolbar editor={editor} layout="row" hasUndo={hasUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins reduce the footer's padding, to leave more room for the text.
  bar: {
    marginHorizontal: BAR_MARGIN - SPACING.screen,
    marginVertical: -SPACING.xs,
    borderRadius: RADII.pill,
  },
});
