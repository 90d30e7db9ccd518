import { create } from "zustand";

import type { RestoreResult } from "@/domain/subscription";

const INITIAL_STATUS = { hasLastCheckFailed: false, isPurchasePending: false };

/** What the store has reported since launch. The entitlement itself is in the database. */
export const useBillingStatus = create(() => INITIAL_STATUS);

export function resetBillingStatus(): void {
  useBillingStatus.setState(INITIAL_STATUS);
}

export function recordStoreResponse({ status }: RestoreResult): void {
  if (status === "cancelled") return;
  useBillingStatus.setState(({ isPurchasePending }) => ({
    hasLastCheckFailed: false,
    // The App Store reports "not subscribed" while an Ask to Buy request is open.
    isPurchasePending: status === "notSubscribed" ? isPurchasePending : status === "pending",
  }));
}

export function recordFailedCheck(): void {
  useBillingStatus.setState({ hasLastCheckFailed: true });
}
