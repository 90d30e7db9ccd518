import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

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

/** The formats scroll when the row is narrower than its buttons; Undo stays in view. */
export function FormatToolbar({ editor }: { editor: RichTextEditor }) {
  const { isLoaded, status, sendCommand } = editor;

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.formats}
      >
        {FORMATS.map(({ format, label }) => {
          const isActive = status.activeFormats.includes(format);
          return (
            <ToolbarButton
              key={format}
              label={label}
              isActive={isActive}
              disabled={!isLoaded}
              onPress={() => sendCommand({ type: "toggleFormat", format })}
            >
              <FormatIcon format={format} color={isActive ? "onPrimary" : "textSecondary"} />
            </ToolbarButton>
          );
        })}
      </ScrollView>
      <ToolbarButton
        label="Undo"
        disabled={!status.canUndo}
        onPress={() => sendCommand({ type: "undo" })}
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
  children: ReactNode;
}

function ToolbarButton({ isActive, children, ...pressableProps }: ToolbarButtonProps) {
  const { colors } = useTheme();

  return (
    <PressableScale
      {...pressableProps}
      role="button"
      aria-selected={isActive}
      isRepeatable
      style={styles.button}
    >
      <View style={[styles.tile, isActive && { backgroundColor: colors.primary }]}>{children}</View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row" },
  formats: { flexGrow: 1, justifyContent: "space-between" },
  button: { width: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
  tile: { width: 34, height: 34, borderRadius: 11, alignItems: "center", justifyContent: "center" },
});
