import { create } from "zustand";

/** "covered" hides the content while the app is not active, and needs no authentication. */
export type LockStatus = "open" | "covered" | "locked";

const useLockStatusStore = create<{ status: LockStatus }>(() => ({ status: "open" }));

/** Only `LockGate` calls this. */
export function setLockStatus(status: LockStatus): void {
  useLockStatusStore.setState({ status });
}

export function useIsAppLocked(): boolean {
  return useLockStatusStore(({ status }) => status === "locked");
}

/** Resolves once the app lock covers nothing. With the lock off, it resolves at once. */
export function waitUntilContentVisible(): Promise<void> {
  if (useLockStatusStore.getState().status === "open") return Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = useLockStatusStore.subscribe(({ status }) => {
      if (status !== "open") return;
      unsubscribe();
      resolve();
    });
  });
}
