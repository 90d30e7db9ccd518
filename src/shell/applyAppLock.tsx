import { useEffect, useEffectEvent } from "react";

import type { Adapters } from "@/platform/adapters";
import type { DateTimePicker, DateTimePickerProps } from "@/platform/dateTimePicker/types";
import type { Documents } from "@/platform/documents/types";
import { useIsAppLocked, waitUntilContentVisible } from "@/state/contentVisibility";

/** An export that finishes after the app has locked must not offer the journal to a stranger. */
function deferSharingUntilUnlocked(documents: Documents): Documents {
  return {
    ...documents,
    async share(uri, mimeType) {
      await waitUntilContentVisible();
      await documents.share(uri, mimeType);
    },
  };
}

function dismissDialogWhenLocked(dateTimePicker: DateTimePicker): DateTimePicker {
  const { presentation, Component } = dateTimePicker;
  if (presentation === "inline") return dateTimePicker;

  function LockAwareDialog(props: DateTimePickerProps) {
    // The app locks only in the foreground. In the background, Android refuses the dismissal.
    const isLocked = useIsAppLocked();
    const dismissDialog = useEffectEvent(props.onDismiss);
    useEffect(() => {
      if (isLocked) dismissDialog();
    }, [isLocked]);

    return <Component {...props} />;
  }
  return { presentation, Component: LockAwareDialog };
}

/** The system draws its own views above the app lock, so these adapters follow the lock's state. */
export function applyAppLock(adapters: Adapters): Adapters {
  return {
    ...adapters,
    documents: deferSharingUntilUnlocked(adapters.documents),
    dateTimePicker: dismissDialogWhenLocked(adapters.dateTimePicker),
  };
}
