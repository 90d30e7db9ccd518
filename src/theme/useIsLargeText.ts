import { useWindowDimensions } from "react-native";

import { LARGE_FONT_SCALE } from "./tokens";

/** Whether the system text size is large enough that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
