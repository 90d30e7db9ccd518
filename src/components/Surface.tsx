import { createContext, type ReactNode, useContext } from "react";

import { useTheme } from "@/theme/ThemeProvider";

const IsOpaqueSurfaceContext = createContext(false);

/** Marks `children` as drawn on `sheet` or `paper`, where a white control would be invisible. */
export function OpaqueSurface({ children }: { children: ReactNode }) {
  return <IsOpaqueSurfaceContext value>{children}</IsOpaqueSurfaceContext>;
}

export function useIsOpaqueSurface(): boolean {
  return useContext(IsOpaqueSurfaceContext);
}

/** Returns the fill and border of a neutral control for the surface that it is drawn on. */
export function useControlColors(): { backgroundColor: string; borderColor: string } {
  const { colors } = useTheme();

  return useIsOpaqueSurface()
    ? { backgroundColor: colors.fill, borderColor: "transparent" }
    : { backgroundColor: colors.control, borderColor: colors.cardBorder };
}
