import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { FormatToolbar } from "./FormatToolbar";
import type { RichTextEditor } from "./useRichTextEditor";

/** The format toolbar as it sits above the keyboard. */
export function KeyboardToolbar({ editor }: { editor: RichTextEditor }) {
  const { colors, shadows } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.sheet, boxShadow: shadows.control }]}>
      <FormatToolbar editor={editor} layout="row" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins reduce the footer's padding, to leave more room for the text.
  bar: {
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
