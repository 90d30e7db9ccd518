import type { LockAdapters } from "@/platform/lock/types";

/** A confirmation dialog stands in for the biometric prompt. */
export function createBrowserLockAdapters(): LockAdapters {
  return {
    authenticator: {
      hasPasscode: async () => true,
      authenticate: async (promptMessage) =>
        window.confirm(`${promptMessage}\n\nOn a phone, this is the biometric prompt.`)
          ? "authenticated"
          : "cancelled",
    },
    appWindow: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === "system" ? "light dark" : appearance;
      },
      setSwitcherProtection: async () => {},
    },
    getMonotonicTimeMs: () => performance.now(),
  };
}
