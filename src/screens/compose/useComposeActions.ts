import { router } from "expo-router";
import { useState } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import { formatDate } from "@/domain/dates";
import type { DraftInput, LetterCondition } from "@/domain/letter";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { requestNotificationPermission } from "@/services/notifications/reconcileNotifications";
import { useSettings } from "@/state/settings";

import type { DraftStore } from "./draftStore";
import type { FormScroll } from "./useFormScroll";
import type { RichTextEditor } from "./useRichTextEditor";

function formatSealMessage({ kind, unlockDate, unlockMood }: LetterCondition): string {
  const endings = {
    date: unlockDate && formatDate(unlockDate, "full"),
    mood: `you check in feeling ${unlockMood}, tomorrow or later`,
    event: "you mark your goal completed",
  };
  return `It stays closed until ${endings[kind]}. You can’t edit it after this.`;
}

/** Save draft, Seal and Delete draft. Each ends on the Letters screen. */
export function useComposeActions(store: DraftStore, editor: RichTextEditor, scroll: FormScroll) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const [sealedLetter, setSealedLetter] = useState<DraftInput | null>(null);
  const { saveChanges, validateDraft, sealDraft, deleteDraft } = store.getState();

  async function finishEditing(): Promise<void> {
    editor.sendCommand({ type: "blur" });
    await editor.flushChanges();
  }

  /** Scrolls to the first invalid field, which shows its own error. */
  function checkCanSeal(): boolean {
    const [violation] = validateDraft();
    if (violation) scroll.scrollToTarget(violation.field);
    return violation === undefined;
  }

  const save = useAction(async () => {
    await finishEditing();
    if (!(await saveChanges())) return;
    if (!store.getState().isStored) return showToast("Write something first, then save it.");
    showToast("Draft saved");
    router.dismissTo("/letters");
  });

  const seal = useAction(async () => {
    await finishEditing();
    if (!checkCanSeal()) return;
    const isConfirmed = await confirm({
      title: "Seal this letter?",
      message: formatSealMessage(store.getState().draft),
      confirmLabel: "Seal letter",
      cancelLabel: "Keep writing",
    });
    // Midnight may have passed while the dialog was open.
    if (!isConfirmed || !checkCanSeal()) return;
    await sealDraft();
    setSealedLetter(store.getState().draft);
  });

  const finishSealing = useAction(async () => {
    router.dismissTo("/letters");
    if (sealedLetter?.kind === "date" && useSettings.getState().notificationsOn) {
      await requestNotificationPermission(context);
    }
  });

  const remove = useAction(async () => {
    await finishEditing();
    const isConfirmed = await confirm({
      title: "Delete this draft?",
      message: "Its text and attachments will be gone for good.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft();
    showToast("Draft deleted");
    router.dismissTo("/letters");
  });

  return { save, seal, finishSealing, remove, sealedLetter };
}
