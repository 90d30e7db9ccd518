import type { LockAdapters } from "@/platform/lock/types";

export function createBrowserLockAdapters(): LockAdapters {
  return {};
}
