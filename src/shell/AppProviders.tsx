import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { OverlayProvider } from "@/components/overlay/OverlayProvider";
import type { Adapters } from "@/platform/adapters";
import { AdaptersContext } from "@/platform/AdaptersContext";
import { LockGate } from "@/screens/lock/LockGate";
import { useSettings } from "@/state/settings";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { applyAppLock } from "./applyAppLock";
import { JournalProvider } from "./JournalProvider";

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps) {
  const appearance = useSettings((settings) => settings.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;

  const lockAwareAdapters = useMemo(() => applyAppLock(adapters), [adapters]);
  const { appWindow } = adapters;
  useLayoutEffect(() => appWindow.setAppearance(appearance), [appWindow, appearance]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={lockAwareAdapters}>
            <ThemeProvider colorScheme={colorScheme}>
              <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
              <JournalProvider>
                {/* Inside the journal, so that a retry does not open the database a second time. */}
                <ErrorBoundary>
                  <LockGate>
                    <OverlayProvider>{children}</OverlayProvider>
                  </LockGate>
                </ErrorBoundary>
              </JournalProvider>
            </ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
