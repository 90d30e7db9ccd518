import { useEffect, useEffectEvent, useRef, useState } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { AppError, getErrorMessage } from "@/domain/errors";
import { useAdapters } from "@/platform/AdaptersContext";

interface UnlockControlsProps {
  /** The system cancels a prompt that opens while the app is not active. */
  canPrompt: boolean;
  /** False at a locked launch, when no screen is mounted. */
  coversScreens: boolean;
  onUnlock(): void;
}

/** Mounted for as long as the app is locked. */
export function UnlockControls({ canPrompt, coversScreens, onUnlock }: UnlockControlsProps) {
  const { authenticator } = useAdapters();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasPrompted = useRef(false);
  useBlockedInput(coversScreens);

  async function requestAuthentication(): Promise<void> {
    hasPrompted.current = true;
    try {
      const result = await authenticator.authenticate("Unlock Dear Later");
      setErrorMessage(null);
      // Removing a passcode requires that passcode, and without one nobody could ever unlock.
      if (result === "authenticated" || result === "noPasscode") onUnlock();
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      setErrorMessage(getErrorMessage(error));
    }
  }

  // The prompt itself makes the app inactive and active again, so only the first one is automatic.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) void requestAuthentication();
  });
  useEffect(() => {
    if (canPrompt) promptOnce();
  }, [canPrompt]);

  return (
    <>
      <AppText color="textSecondary" align="center" style={styles.message}>
        Your journal is locked
      </AppText>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Unlock" icon="lock-open-outline" onPress={requestAuthentication} />
    </>
  );
}

/** Keeps the keyboard and Android's back button from reaching the screens behind the lock. */
function useBlockedInput(coversScreens: boolean): void {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    Keyboard.dismiss();
    // `Keyboard.dismiss` does not reach the editor's WebView.
    if (isKeyboardVisible) void KeyboardController.dismiss();
  }, [isKeyboardVisible]);

  useEffect(() => {
    if (Platform.OS !== "android" || !coversScreens) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, [coversScreens]);
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });
