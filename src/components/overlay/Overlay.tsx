import uniqueId from "lodash/uniqueId";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useOverlayHost } from "./overlayHost";

interface OverlayProps {
  visible: boolean;
  /** Called for Android back and the screen reader's escape gesture. */
  onClose: () => void;
  /** When false, the overlay is opaque from its first frame. It always fades out. */
  fadesIn?: boolean;
  children: ReactNode;
}

/**
 * A portal that renders `children` full screen in `OverlayProvider` while `visible` is true.
 * They read the contexts above the provider, not those of the screen that renders the overlay.
 */
export function Overlay({ visible, ...portalProps }: OverlayProps) {
  return visible ? <Portal {...portalProps} /> : null;
}

function Portal({ onClose, fadesIn = true, children }: Omit<OverlayProps, "visible">) {
  const { showOverlay, hideOverlay } = useOverlayHost();
  const [id] = useState(() => uniqueId("overlay"));

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => hideOverlay(id);
  }, [hideOverlay, id]);

  useLayoutEffect(() => {
    showOverlay({ id, content: children, fadesIn, onClose });
  }, [children, fadesIn, id, onClose, showOverlay]);

  return null;
}
