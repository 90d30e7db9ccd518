import uniqueId from "lodash/uniqueId";
import { useCallback, useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { type ConfirmOptions, ConfirmPanel } from "./ConfirmPanel";
import { useOverlayHost } from "./overlayHost";

/**
 * Returns `confirm`, which shows a dialog and resolves to the user's answer. It resolves to false
 * on Android back, when the calling component unmounts, and when a later call replaces the dialog.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { showOverlay, hideOverlay } = useOverlayHost();
  const cancelRef = useRef<(() => void) | null>(null);

  useEffect(() => () => cancelRef.current?.(), []);

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        const id = uniqueId("confirm");

        function settleDialog(isConfirmed: boolean) {
          if (cancelRef.current === cancelDialog) cancelRef.current = null;
          hideOverlay(id);
          resolve(isConfirmed);
        }

        function cancelDialog() {
          settleDialog(false);
        }

        cancelRef.current?.();
        cancelRef.current = cancelDialog;
        Keyboard.dismiss();
        showOverlay({
          id,
          content: <ConfirmPanel {...options} onResult={settleDialog} />,
          fadesIn: true,
          onClose: cancelDialog,
        });
      }),
    [hideOverlay, showOverlay],
  );
}
