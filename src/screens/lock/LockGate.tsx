import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { useAdapters } from "@/platform/AdaptersContext";
import { setLockStatus } from "@/state/contentVisibility";
import { useSettings } from "@/state/settings";

import { LockCover } from "./LockCover";
import { UnlockControls } from "./UnlockControls";
import { useLockState } from "./useLockState";

/** On Android, a hardware keyboard can focus and click a control despite `pointerEvents`. */
const CLICK_BLOCKING_PROPS = {
  onClickCapture: (event: GestureResponderEvent) => event.stopPropagation(),
};

/**
 * Draws the app lock above `children`, which stay mounted so that open forms keep their text.
 * At a locked launch they mount only after authentication, so no route runs behind the lock.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { appWindow } = useAdapters();
  const isEnabled = useSettings((settings) => settings.appLockOn);
  const { status, isAppActive, hasBeenUnlocked, unlock } = useLockState(isEnabled);
  const isOpen = status === "open";

  useLayoutEffect(() => setLockStatus(status), [status]);

  useEffect(() => {
    if (!isEnabled) return;
    appWindow.setSwitcherProtection(true).catch(console.error);
    return () => void appWindow.setSwitcherProtection(false).catch(console.error);
  }, [appWindow, isEnabled]);

  return (
    <View style={styles.fill}>
      <View
        {...(!isOpen && CLICK_BLOCKING_PROPS)}
        testID="lock-content"
        aria-hidden={!isOpen}
        collapsable={false}
        style={[styles.fill, !isOpen && styles.inert]}
      >
        {hasBeenUnlocked && children}
      </View>
      {!isOpen && (
        <LockCover>
          {status === "locked" && (
            <UnlockControls
              canPrompt={isAppActive}
              coversScreens={hasBeenUnlocked}
              onUnlock={unlock}
            />
          )}
        </LockCover>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
});
