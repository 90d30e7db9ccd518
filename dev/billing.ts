import type { BillingAdapters } from "@/platform/billing/types";

export function createDevBillingAdapters(): BillingAdapters {
  return {};
}
