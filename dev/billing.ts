import type { BillingAdapters } from "@/platform/billing/types";

import { createFakeBilling } from "./billing.fake";
import { devClock } from "./devClock";
import { devStorage } from "./devStorage";

const STATE_KEY = "dev.billingState";

export const devBilling = createFakeBilling(devClock);

/** Also exposes the fake as the `devBilling` global, for browser tests and scripts. */
export function createDevBillingAdapters(): BillingAdapters {
  // A real store account outlives the app's process, so the fake's outlives a page reload.
  Object.assign(devBilling.state, JSON.parse(devStorage.getItem(STATE_KEY) ?? "{}"));
  globalThis.addEventListener?.("pagehide", () =>
    devStorage.setItem(STATE_KEY, JSON.stringify(devBilling.state)),
  );
  Object.assign(globalThis, { devBilling });
  return { billing: devBilling };
}
