import type { LockAdapters } from "./types";

export function createLockAdapters(): LockAdapters {
  return {};
}
