import type { ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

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

interface FormatToolbarProps {
  editor: RichTextEditor;
  /** A "row" scrolls its formats when they do not fit. A "grid" shows them all, on two rows. */
  layout: "row" | "grid";
}

export function FormatToolbar({ editor, layout }: FormatToolbarProps) {
  const { isLoaded, status, sendCommand } = editor;
  const isGrid = layout === "grid";
  const buttonStyle = isGrid && styles.gridCell;

  const formatButtons = FORMATS.map(({ format, label }) => {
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
  });

  return (
    <View role="toolbar" aria-label="Formatting" style={[styles.toolbar, isGrid && styles.grid]}>
      {isGrid ? (
        formatButtons
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.formats}
        >
          {formatButtons}
        </ScrollView>
      )}
      <ToolbarButton
        label="Undo"
        disabled={!status.canUndo}
        onPress={() => sendCommand({ type: "undo" })}
        style={buttonStyle}
      >
        <Icon name="arrow-undo-outline" color="textSecondary" />
      </ToolbarButton>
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
  formats: { flexGrow: 1, justifyContent: "space-between" },
  button: { width: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
  tile: { width: 34, height: 34, borderRadius: 11, alignItems: "center", justifyContent: "center" },
});
