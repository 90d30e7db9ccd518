import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useConfirm } from "@/components/overlay/useConfirm";
import { getErrorMessage } from "@/domain/errors";
import { useAction } from "@/hooks/useAction";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useSettings } from "@/state/settings";

import type { DraftStore } from "./draftStore";
import type { RichTextEditor } from "./useRichTextEditor";

/** Saves the draft on every way out of the form, and asks first if something would be lost. */
export function useLeaveGuard(store: DraftStore, editor: RichTextEditor, isAttaching: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDirty = useStore(store, (state) => state.isDirty);
  const { saveChanges, discardChanges } = store.getState();

  async function confirmUnsavedExit(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: "Leave without saving?",
      message: `Your latest changes aren’t saved. ${getErrorMessage(store.getState().saveError)}`,
      confirmLabel: "Discard changes",
      cancelLabel: "Keep writing",
      isDestructive: true,
    });
    if (isConfirmed) discardChanges();
    return isConfirmed;
  }

  function confirmAttachmentLoss(): Promise<boolean> {
    return confirm({
      title: "Leave without the attachment?",
      message: "It’s still being added. The rest of your draft is kept.",
      confirmLabel: "Leave",
      cancelLabel: "Wait",
      isDestructive: true,
    });
  }

  const leave = useAction(async (navigate: () => void) => {
    editor.sendCommand({ type: "blur" });
    if (isAttaching && !(await confirmAttachmentLoss())) return;
    await editor.flushChanges();
    if ((await saveChanges()) || (await confirmUnsavedExit())) navigate();
  });

  // While the editor has the focus, a keystroke may still be on its way from the page.
  usePreventRemove(isDirty || isAttaching || editor.status.isFocused, ({ data }) => {
    void leave.run(() => navigation.dispatch(data.action));
  });

  function saveImmediately(): void {
    // The first save does not wait for the page, which the system may already have suspended.
    void saveChanges();
    void editor.flushChanges().then(saveChanges);
  }

  useAppStateChange((status) => {
    if (status === "active") return;
    // The editor's keyboard would otherwise return above the lock screen, and type into the draft.
    if (status === "background" && useSettings.getState().appLockOn) {
      editor.sendCommand({ type: "blur" });
    }
    saveImmediately();
  });

  // A notification tap or a deep link can open a screen above the form at any moment.
  const handleScreenBlur = useEffectEvent(() => {
    editor.sendCommand({ type: "blur" });
    saveImmediately();
  });
  useEffect(() => navigation.addListener("blur", () => handleScreenBlur()), [navigation]);

  useEffect(() => () => void saveChanges(), [saveChanges]);
}
