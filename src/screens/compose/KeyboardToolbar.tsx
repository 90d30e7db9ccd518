import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { FormatToolbar } from "./FormatToolbar";
import type { RichTextEditor } from "./useRichTextEditor";

interface KeyboardToolbarProps {
  editor: RichTextEditor;
  onDismiss(): void;
}

/** The format toolbar as it sits above the keyboard, with a button that hides the keyboard. */
export function KeyboardToolbar({ editor, onDismiss }: KeyboardToolbarProps) {
  const { colors, shadows } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.sheet, boxShadow: shadows.control }]}>
      <View style={styles.formats}>
        <FormatToolbar editor={editor} layout="row" />
      </View>
      <Divider isVertical style={styles.divider} />
      <IconButton variant="plain" icon="chevron-down" label="Hide keyboard" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins reduce the footer's padding, to leave more room for the text.
  bar: {
    flexDirection: "row",
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
  formats: { flex: 1 },
  divider: { marginVertical: 10 },
});
