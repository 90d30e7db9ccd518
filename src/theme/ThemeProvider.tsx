import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { COLORS, type Colors, type ColorScheme, SHADOWS } from "./tokens";

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  shadows: (typeof SHADOWS)[ColorScheme];
  isReduceMotionEnabled: boolean;
}

function createTheme(colorScheme: ColorScheme, isReduceMotionEnabled: boolean): Theme {
  return {
    colorScheme,
    colors: COLORS[colorScheme],
    shadows: SHADOWS[colorScheme],
    isReduceMotionEnabled,
  };
}

// The default value lets an error screen render when the provider itself is not mounted.
const ThemeContext = createContext(createTheme("light", false));

/** Follows the system setting; Reanimated's `useReducedMotion` reads it only at launch. */
function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const isReduceMotionEnabled = useReduceMotionSetting();
  const theme = useMemo(
    () => createTheme(colorScheme, isReduceMotionEnabled),
    [colorScheme, isReduceMotionEnabled],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
