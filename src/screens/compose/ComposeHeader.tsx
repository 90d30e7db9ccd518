import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { PressHandler } from "@/components/usePressGuard";
import { SIZES } from "@/theme/tokens";

import type { DraftState, DraftStore } from "./draftStore";
import { useHasRoomForUndo } from "./KeyboardToolbar";
import type { RichTextEditor } from "./useRichTextEditor";

function getSaveStatus({ saveError, isDirty, isStored }: DraftState): string {
  if (saveError) return "Not saved";
  if (!isStored) return "To future me";
  return isDirty ? "Saving…" : "Draft saved";
}

interface ComposeHeaderProps {
  store: DraftStore;
  editor: RichTextEditor;
  title: string;
  /** When true, the keyboard's actions replace the title and "Delete draft". */
  isTypingBody: boolean;
  canSeal: boolean;
  onSeal: PressHandler;
  onDelete: PressHandler;
}

export function ComposeHeader(props: ComposeHeaderProps) {
  const { store, editor, title, isTypingBody, canSeal, onSeal, onDelete } = props;
  const saveStatus = useStore(store, getSaveStatus);
  const isStored = useStore(store, (state) => state.isStored);
  const isUndoInToolbar = useHasRoomForUndo();

  if (!isTypingBody) {
    const deleteButton = (
      <IconButton icon="trash-outline" label="Delete draft" onPress={onDelete} />
    );
    return (
      <ScreenHeader
        leading="close"
        overline={saveStatus}
        title={title}
        trailing={isStored && deleteButton}
      />
    );
  }

  return (
    <ScreenHeader
      leading="close"
      overline={isUndoInToolbar ? saveStatus : undefined}
      trailing={
        <>
          {!isUndoInToolbar && (
            <IconButton
              icon="arrow-undo-outline"
              label="Undo"
              disabled={!editor.status.canUndo}
              isRepeatable
              onPress={() => editor.sendCommand({ type: "undo" })}
            />
          )}
          <IconButton
            icon="chevron-down"
            label="Hide keyboard"
            onPress={() => editor.sendCommand({ type: "blur" })}
          />
          <Button label="Seal" disabled={!canSeal} onPress={onSeal} style={styles.sealButton} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  sealButton: { minHeight: SIZES.touchTarget },
});
