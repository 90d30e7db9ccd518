import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";

/**
 * Asks before any exit from a changed form: the close button, Android back and the iOS swipe.
 * Returns `commitForm`, which ignores exits while `write` runs and allows them once it succeeds.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isWriting, setIsWriting] = useState(false);
  // A ref, because the form navigates before the next render.
  const isCommitted = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: "Discard your changes?",
      message: "They haven’t been saved yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges || isWriting, async ({ data }) => {
    if (isCommitted.current || (!isWriting && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  return async function commitForm<Result>(write: () => Promise<Result>): Promise<Result> {
    setIsWriting(true);
    try {
      const result = await write();
      isCommitted.current = true;
      return result;
    } finally {
      setIsWriting(false);
    }
  };
}
