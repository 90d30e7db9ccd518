import type { BillingAdapters } from "@/platform/billing/types";
import type { Clock } from "@/platform/clock";

import { createFakeBilling } from "../../../dev/billing.fake";

/** To launch the app as a member, call `device.billing.startSubscription()` first. */
export function createTestBillingAdapters(clock: Clock) {
  return { billing: createFakeBilling(clock) } satisfies BillingAdapters;
}
