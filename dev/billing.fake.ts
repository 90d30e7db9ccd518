import { addToDate, toDateTime, toLocalDate, toLocalTime, type Instant } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { PRODUCT_IDS, type Product, type StoreEntitlement } from "@/domain/subscription";
import { APP_STORE } from "@/platform/billing/storefronts";
import type { Billing } from "@/platform/billing/types";
import type { Clock } from "@/platform/clock";

export const BILLING_MODES = [
  "succeed",
  "cancel",
  "slow",
  "unreachable",
  "refuse",
  "pending",
] as const;

export const SLOW_RESPONSE_MS = 3_000;

const PRODUCTS: Product[] = [
  {
    id: PRODUCT_IDS.monthly,
    price: 2.99,
    displayPrice: "$2.99",
    period: { unit: "month", count: 1 },
  },
  {
    id: PRODUCT_IDS.yearly,
    price: 19.99,
    displayPrice: "$19.99",
    period: { unit: "year", count: 1 },
  },
];

export interface FakeBillingState {
  mode: (typeof BILLING_MODES)[number];
  products: Product[];
  subscription: { productId: string; purchasedAt: Instant } | null;
  pendingProductId: string | null;
  /** False hides the subscription until `restore`, as on a phone that has not synced yet. */
  isSynced: boolean;
  /** False reports no expiry, as Google Play does. */
  reportsExpiry: boolean;
}

/** Returns the first renewal after `now`. */
function getPeriodEnd(productId: string, purchasedAt: Instant, now: Date): Instant {
  const unit = productId === PRODUCT_IDS.yearly ? "year" : "month";
  for (let periodCount = 1; ; periodCount += 1) {
    const endDate = addToDate(toLocalDate(purchasedAt), periodCount, unit);
    const end = toDateTime(endDate, toLocalTime(purchasedAt));
    if (end > now) return end.toISOString();
  }
}

/** A store with one account, held in memory. The dev entry and the tests share it. */
export function createFakeBilling(clock: Clock) {
  const listeners = new Set<() => void>();
  const state: FakeBillingState = {
    mode: "succeed",
    products: PRODUCTS,
    subscription: null,
    pendingProductId: null,
    isSynced: true,
    reportsExpiry: true,
  };

  /** Applies the mode's latency or network failure. */
  async function simulateNetwork(): Promise<void> {
    if (state.mode === "unreachable") {
      throw new AppError("BILLING_UNREACHABLE", 'Network request failed: mode is "unreachable"');
    }
    if (state.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function assertNotRefused(): void {
    if (state.mode === "refuse") throw new AppError("BILLING_REFUSED", 'mode is "refuse"');
  }

  function describeSubscription(productId: string, purchasedAt: Instant) {
    const expiresAt = state.reportsExpiry
      ? getPeriodEnd(productId, purchasedAt, clock.now())
      : null;
    return { status: "subscribed", productId, expiresAt } as const;
  }

  function readEntitlement(): StoreEntitlement {
    if (!state.subscription || !state.isSynced) return { status: "notSubscribed" };
    return describeSubscription(state.subscription.productId, state.subscription.purchasedAt);
  }

  /** Starts a subscription, as a purchase on another phone or an approval would. */
  function startSubscription(productId = state.pendingProductId ?? PRODUCT_IDS.monthly) {
    const purchasedAt = clock.now().toISOString();
    state.subscription = { productId, purchasedAt };
    state.pendingProductId = null;
    state.isSynced = true;
    listeners.forEach((listener) => listener());
    return describeSubscription(productId, purchasedAt);
  }

  /** Ends the subscription, as an expiry or a refund would. */
  function endSubscription(): void {
    state.subscription = null;
    listeners.forEach((listener) => listener());
  }

  const billing: Billing = {
    storefront: APP_STORE,
    async getProducts() {
      await simulateNetwork();
      return state.products;
    },
    async purchase(productId) {
      await simulateNetwork();
      assertNotRefused();
      if (state.mode === "cancel") return { status: "cancelled" };
      if (state.mode !== "pending") return startSubscription(productId);
      state.pendingProductId = productId;
      return { status: "pending" };
    },
    async restore() {
      await simulateNetwork();
      assertNotRefused();
      if (state.mode === "cancel") return { status: "cancelled" };
      state.isSynced = true;
      return readEntitlement();
    },
    async getEntitlement() {
      // Read before the delay, so a slow response can be out of date when it arrives.
      const entitlement = readEntitlement();
      await simulateNetwork();
      return entitlement;
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return { ...billing, state, startSubscription, endSubscription };
}
