import type { Settings } from "@/domain/settings";

/** "noPasscode" means that the phone has no screen lock, so there is nothing to check against. */
export type AuthenticationResult = "authenticated" | "cancelled" | "noPasscode";

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /**
   * Asks for biometrics, with the device passcode as fallback.
   * Rejects with `LOCK_FAILED` or `LOCK_TOO_MANY_ATTEMPTS`.
   */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

/** The native window around the React views. */
export interface AppWindow {
  /** Applies to the keyboard, the pickers and the other system views. */
  setAppearance(appearance: Settings["appearance"]): void;
  /** Hides the window's content in the app switcher. On Android it also blocks screenshots. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface LockAdapters {
  authenticator: Authenticator;
  appWindow: AppWindow;
  /** Unaffected by changes to the phone's date and time. */
  getMonotonicTimeMs(): number;
}
