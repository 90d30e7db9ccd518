import type { AppWindow, AuthenticationResult, LockAdapters } from "@/platform/lock/types";

export function createTestLockAdapters() {
  return {
    authenticator: {
      hasPasscode: jest.fn(async () => true),
      authenticate: jest.fn(async (): Promise<AuthenticationResult> => "authenticated"),
    },
    appWindow: {
      setAppearance: jest.fn<void, Parameters<AppWindow["setAppearance"]>>(),
      setSwitcherProtection: jest.fn(async (_isEnabled: boolean) => {}),
    },
    /** Follows the fake timers, independently of the test clock. */
    getMonotonicTimeMs: () => jest.now(),
  } satisfies LockAdapters;
}
