import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import type { TextFormat } from "@/platform/editor/protocol";
import { useTheme } from "@/theme/ThemeProvider";
import { SIZES } from "@/theme/tokens";

import { FormatIcon } from "./FormatIcon";
import type { RichTextEditor } from "./useRichTextEditor";

const FORMATS: { format: TextFormat; label: string }[] = [
  { format: "bold", label: "Bold" },
  { format: "italic", label: "Italic" },
  { format: "underline", label: "Underline" },
  { format: "heading", label: "Heading" },
  { format: "bulletList", label: "Bulleted list" },
  { format: "orderedList", label: "Numbered list" },
  { format: "blockquote", label: "Quote" },
];

/** The minimum width of a row that holds every format and Undo. */
export const TOOLBAR_ROW_WIDTH = (FORMATS.length + 1) * SIZES.touchTarget;

interface FormatToolbarProps {
  editor: RichTextEditor;
  /** A "grid" has two rows of four buttons. */
  layout: "row" | "grid";
  hasUndo?: boolean;
}

export function FormatToolbar({ editor, layout, hasUndo = true }: FormatToolbarProps) {
  const { isLoaded, status, sendCommand } = editor;
  const isGrid = layout === "grid";
  const buttonStyle = isGrid ? styles.gridCell : styles.rowCell;

  return (
    <View role="toolbar" aria-label="Formatting" style={[styles.toolbar, isGrid && styles.grid]}>
      {FORMATS.map(({ format, label }) => {
        const isActive = status.activeFormats.includes(format);
        return (
          <ToolbarButton
            key={format}
            label={label}
            isActive={isActive}
            disabled={!isLoaded}
            onPress={() => sendCommand({ type: "toggleFormat", format })}
            style={buttonStyle}
          >
            <FormatIcon format={format} color={isActive ? "onPrimary" : "textSecondary"} />
          </ToolbarButton>
        );
      })}
      {hasUndo && (
        <ToolbarButton
          label="Undo"
          disabled={!status.canUndo}
          onPress={() => sendCommand({ type: "undo" })}
          style={buttonStyle}
        >
          <Icon name="arrow-undo-outline" color="textSecondary" />
        </ToolbarButton>
      )}
    </View>
  );
}

interface ToolbarButtonProps {
  label: string;
  isActive?: boolean;
  disabled: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ToolbarButton({ isActive, style, children, ...pressableProps }: ToolbarButtonProps) {
  const { colors } = useTheme();

  return (
    <PressableScale
      {...pressableProps}
      role="button"
      aria-selected={isActive}
      isRepeatable
      style={[styles.button, style]}
    >
      <View style={[styles.tile, isActive && { backgroundColor: colors.primary }]}>{children}</View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row" },
  grid: { flexWrap: "wrap" },
  gridCell: { width: "24.9%" },
  rowCell: { flex: 1 },
  button: { alignItems: "center", justifyContent: "center" },
  tile: { width: 34, height: 34, borderRadius: 11, alignItems: "center", justifyContent: "center" },
});
