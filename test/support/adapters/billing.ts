import type { BillingAdapters } from "@/platform/billing/types";
import type { Clock } from "@/platform/clock";

export function createTestBillingAdapters(_clock: Clock) {
  return {} satisfies BillingAdapters;
}
