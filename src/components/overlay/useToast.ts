import { type OverlayHost, useOverlayHost } from "./overlayHost";

/** Returns `showToast(message, tone)`. A new toast replaces the current one. */
export function useToast(): OverlayHost["showToast"] {
  return useOverlayHost().showToast;
}
