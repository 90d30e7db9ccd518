import type { LockAdapters } from "@/platform/lock/types";

export function createTestLockAdapters() {
  return {} satisfies LockAdapters;
}
