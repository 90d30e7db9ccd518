import { useEffect, useMemo, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/Button";
import { FooterActions } from "@/components/FooterActions";
import { Screen } from "@/components/Screen";
import { useServiceContext } from "@/hooks/useServiceContext";
import type { EditorAppearance } from "@/platform/editor/protocol";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { BodyCounter } from "./BodyCounter";
import { ComposeHeader } from "./ComposeHeader";
import { ConditionFields } from "./ConditionFields";
import { DraftAttachments } from "./DraftAttachments";
import { createDraftStore } from "./draftStore";
import { KeyboardToolbar } from "./KeyboardToolbar";
import { LetterPaper } from "./LetterPaper";
import type { EditableSource } from "./loadComposeSource";
import { SaveErrorNotice } from "./SaveErrorNotice";
import { SealingResult } from "./SealingResult";
import { useComposeActions } from "./useComposeActions";
import { useFormScroll } from "./useFormScroll";
import { useLeaveGuard } from "./useLeaveGuard";
import { useRichTextEditor } from "./useRichTextEditor";

function useEditorAppearance(): EditorAppearance {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return useMemo(
    () => ({
      textColor: colors.textPrimary,
      secondaryTextColor: colors.textSecondary,
      accentColor: colors.accent,
      fontScale,
      placeholder: "Dear future me,",
    }),
    [colors, fontScale],
  );
}

function getScreenTitle({ isStored, replyToTitle }: EditableSource): string {
  if (replyToTitle !== null) return "Write back";
  return isStored ? "Your draft" : "New letter";
}

interface ComposeFormProps {
  source: EditableSource;
  /** Another writer changed the stored draft. This form no longer saves, and must be replaced. */
  onExternalChange(draftId: string): void;
}

export function ComposeForm({ source, onExternalChange }: ComposeFormProps) {
  const context = useServiceContext();
  const [store] = useState(() => createDraftStore(context, source.draft, source.isStored));
  const [isAttaching, setIsAttaching] = useState(false);
  const { scrollViewProps, contentProps, scroll } = useFormScroll();
  const editor = useRichTextEditor({
    appearance: useEditorAppearance(),
    getHtml: () => store.getState().draft.body,
    onChange: (body) => store.getState().updateDraft({ body }),
    onCaretMove: (bounds) => scroll.scrollToTarget("editor", bounds),
  });
  const { save, seal, finishSealing, remove, sealedLetter } = useComposeActions(
    store,
    editor,
    scroll,
  );
  useLeaveGuard(store, editor, isAttaching);
  useEffect(
    () => store.getState().subscribeToExternalChange(() => onExternalChange(source.draft.id)),
    [onExternalChange, source.draft.id, store],
  );

  // While the body is typed in, the toolbar takes the footer's place and Seal moves to the header.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTypingBody = isKeyboardVisible && editor.status.isFocused;

  /** `Keyboard.dismiss`, which every sheet calls, does not reach a WebView. */
  function blurEditor() {
    editor.sendCommand({ type: "blur" });
  }

  // The form is gone from here on, so the closing transition cannot show the sealed text.
  if (sealedLetter) return <SealingResult letter={sealedLetter} onFinish={finishSealing.run} />;

  const header = (
    <ComposeHeader
      store={store}
      editor={editor}
      title={getScreenTitle(source)}
      isTypingBody={isTypingBody}
      canSeal={!isAttaching}
      onSeal={seal.run}
      onDelete={remove.run}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <SaveErrorNotice store={store} />
          <BodyCounter store={store} />
          {isTypingBody ? (
            <KeyboardToolbar editor={editor} />
          ) : (
            <FooterActions>
              <Button
                label="Save draft"
                variant="secondary"
                disabled={isAttaching}
                onPress={save.run}
              />
              <Button label="Seal" disabled={isAttaching} onPress={seal.run} />
            </FooterActions>
          )}
        </>
      }
    >
      <ScrollView
        {...scrollViewProps}
        // With "handled", a tap from the title into the WebView would hide the keyboard.
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="interactive"
        // Android 12's stretch effect crashes the render thread when it draws a WebView.
        overScrollMode="never"
      >
        <View {...contentProps} style={styles.content}>
          <LetterPaper
            store={store}
            editor={editor}
            scroll={scroll}
            replyToTitle={source.replyToTitle}
            isToolbarVisible={!isTypingBody}
          />
          <View style={styles.sections} onTouchEnd={blurEditor}>
            <ConditionFields store={store} scroll={scroll} />
            <DraftAttachments store={store} onBusyChange={setIsAttaching} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  sections: { gap: SPACING.cardGap },
});
