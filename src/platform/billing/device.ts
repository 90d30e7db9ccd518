import type { BillingAdapters } from "./types";

export function createBillingAdapters(): BillingAdapters {
  return {};
}
