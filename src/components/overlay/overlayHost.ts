import { createContext, type ReactNode, useContext } from "react";

export type ToastTone = "info" | "error";

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  fadesIn: boolean;
  /** Called for Android back and the screen reader's escape gesture. */
  onClose: () => void;
}

export interface OverlayHost {
  /** Adds `entry` above the other overlays, or updates the overlay with the same `id`. */
  showOverlay: (entry: OverlayEntry) => void;
  hideOverlay: (id: string) => void;
  showToast: (message: string, tone?: ToastTone) => void;
}

export const OverlayHostContext = createContext<OverlayHost | null>(null);

export function useOverlayHost(): OverlayHost {
  const host = useContext(OverlayHostContext);
  if (!host) throw new Error("useOverlayHost was called outside OverlayProvider");
  return host;
}
