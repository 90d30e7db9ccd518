import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** Ignores every exit, so that a write in progress can report its result. */
  isSaving: boolean;
}

/**
 * Asks before any exit from a changed form: the close button, Android back and the iOS swipe.
 * Returns `allowExit`, which turns the guard off once the changes are stored.
 */
export function useDiscardGuard({ hasChanges, isSaving }: DiscardGuardOptions): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isExitAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: "Discard your changes?",
      message: "They haven’t been saved yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    if (isExitAllowed.current || (!isSaving && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isExitAllowed.current = true;
  };
}
