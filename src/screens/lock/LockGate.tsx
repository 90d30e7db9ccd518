import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/platform/AdaptersContext";
import { setContentVisibility } from "@/state/contentVisibility";
import { useSettings } from "@/state/settings";

import { LockCover } from "./LockCover";
import { UnlockControls } from "./UnlockControls";
import { useLockState } from "./useLockState";

/**
 * Draws the app lock above `children`, which stay mounted so that open forms keep their text.
 * At a locked launch they mount only after authentication, so no route runs behind the lock.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { appWindow } = useAdapters();
  const isEnabled = useSettings((settings) => settings.appLockOn);
  const { status, isAppActive, hasBeenUnlocked, unlock } = useLockState(isEnabled);
  const isOpen = status === "open";

  useLayoutEffect(() => setContentVisibility(isOpen), [isOpen]);

  useEffect(() => {
    if (!isEnabled) return;
    appWindow.setSwitcherProtection(true).catch(console.error);
    return () => void appWindow.setSwitcherProtection(false).catch(console.error);
  }, [appWindow, isEnabled]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={!isOpen}
        collapsable={false}
        style={[styles.fill, !isOpen && styles.inert]}
      >
        {hasBeenUnlocked && children}
      </View>
      {!isOpen && (
        <LockCover>
          {status === "locked" && <UnlockControls canPrompt={isAppActive} onUnlock={unlock} />}
        </LockCover>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
});
