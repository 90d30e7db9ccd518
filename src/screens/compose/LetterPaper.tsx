import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import type { DraftStore } from "./draftStore";
import { FieldError } from "./FieldError";
import { FormatToolbar, TOOLBAR_ROW_WIDTH } from "./FormatToolbar";
import { TitleField } from "./TitleField";
import { useFieldError } from "./useFieldError";
import type { FormScroll } from "./useFormScroll";
import type { RichTextEditor } from "./useRichTextEditor";
import { WritingPrompts } from "./WritingPrompts";

/** The toolbar extends over the paper's padding and border, so one row fits a 390-point window. */
const TOOLBAR_OUTSET = SPACING.screen + 2;
const MIN_SINGLE_ROW_WINDOW_WIDTH = TOOLBAR_ROW_WIDTH + 2 * SPACING.screen - 2;

interface LetterPaperProps {
  store: DraftStore;
  editor: RichTextEditor;
  scroll: FormScroll;
  /** The title of the letter that this one answers. */
  replyToTitle: string | null;
  isToolbarVisible: boolean;
}

/** The sheet that holds the title and the body. */
export function LetterPaper(props: LetterPaperProps) {
  const { store, editor, scroll, replyToTitle, isToolbarVisible } = props;
  const { EditorView } = useAdapters();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  const bodyError = useFieldError(store, "body");

  return (
    <Card variant="paper" style={styles.paper}>
      {replyToTitle !== null && (
        <View style={styles.reply}>
          <Icon name="return-down-forward-outline" size={16} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={styles.replyText}
          >
            {`In reply to “${replyToTitle}”`}
          </AppText>
        </View>
      )}
      <View ref={(view) => scroll.registerTarget("title", view)}>
        <TitleField
          store={store}
          onFocus={() => scroll.scrollToTarget("title")}
          onSubmit={() => editor.sendCommand({ type: "focus" })}
        />
      </View>
      <View
        ref={(view) => scroll.registerTarget("editor", view)}
        // A paste moves the caret before the page has reported its new height.
        onLayout={() => scroll.repeatScroll("editor")}
        style={{ height: editor.height }}
      >
        <EditorView key={editor.viewKey} {...editor.viewProps} />
      </View>
      <View ref={(view) => scroll.registerTarget("body", view)}>
        <FieldError message={bodyError} />
      </View>
      <WritingPrompts
        store={store}
        onSelect={(text) => editor.sendCommand({ type: "insertPrompt", text })}
      />
      {isToolbarVisible && (
        <>
          <Divider style={styles.divider} />
          <View style={styles.toolbar}>
            <FormatToolbar editor={editor} layout={isNarrow ? "grid" : "row"} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.lg },
  reply: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: SPACING.xs },
  replyText: { flex: 1 },
  divider: { marginTop: SPACING.sm, marginBottom: 6 },
  toolbar: { marginHorizontal: -TOOLBAR_OUTSET, marginBottom: -10 },
});
