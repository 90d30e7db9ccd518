import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import type { LetterSummary } from "@/domain/letter";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { deleteLetter } from "@/services/letters/deleteLetter";

/**
 * Returns `requestDeletion`, which confirms, deletes and leaves the screen. `isDeleting` stays true
 * after a success, so that the closing screen does not report its letter as missing.
 */
export function useDeleteLetter() {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isDeleted, setIsDeleted] = useState(false);

  const deletion = useAction(async (letter: LetterSummary) => {
    const isConfirmed = await confirm({
      title: "Delete this letter?",
      message:
        letter.state === "read"
          ? "The letter and its attachments will be gone for good."
          : "You haven’t read it yet. The letter and its attachments will be gone for good.",
      confirmLabel: "Delete",
      cancelLabel: "Keep letter",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteLetter(context, letter.id);
    setIsDeleted(true);
    showToast("Letter deleted");
    // The user may have gone back while the media files were being removed.
    if (navigation.isFocused()) router.back();
  });

  return { requestDeletion: deletion.run, isDeleting: deletion.isRunning || isDeleted };
}
