import { AppError, type ErrorCode } from "@/domain/errors";
import {
  PRODUCT_IDS,
  type BillingPeriod,
  type PurchaseResult,
  type StoreEntitlement,
} from "@/domain/subscription";

import type { NativePurchase, StoreBillingModule } from "./nativeModule";
import type { Billing, Storefront } from "./types";

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

const PERIOD_UNITS: Record<string, BillingPeriod["unit"]> = {
  D: "day",
  W: "week",
  M: "month",
  Y: "year",
};

const ERROR_CODES: Record<string, ErrorCode> = {
  ERR_STORE_UNREACHABLE: "BILLING_UNREACHABLE",
  ERR_STORE_REFUSED: "BILLING_REFUSED",
  ERR_STORE_ALREADY_OWNED: "BILLING_ALREADY_OWNED",
};

function getNativeCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

function rethrowAsAppError(error: unknown): never {
  const nativeCode = getNativeCode(error);
  const code = ERROR_CODES[nativeCode];
  throw code
    ? new AppError(code, `StoreBilling rejected with ${nativeCode}`, { cause: error })
    : error;
}

function handleCancellation(error: unknown): { status: "cancelled" } {
  if (getNativeCode(error) === "ERR_STORE_CANCELLED") return { status: "cancelled" };
  return rethrowAsAppError(error);
}

function parsePeriod(duration: string): BillingPeriod {
  const [, count, designator = ""] = /^P(\d+)([A-Z])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new Error(`Billing period "${duration}" is not a single-unit ISO 8601 duration`);
  return { unit, count: Number(count) };
}

function toStoreEntitlement(purchases: NativePurchase[]): StoreEntitlement {
  const active = purchases.find(({ state }) => state === "purchased");
  if (active) {
    const expiresAt = active.expiresAtMs ? new Date(active.expiresAtMs).toISOString() : null;
    return { status: "subscribed", productId: active.productId, expiresAt };
  }
  const isPending = purchases.some(({ state }) => state === "pending");
  return { status: isPending ? "pending" : "notSubscribed" };
}

/** Acknowledges the paid membership purchases, and returns the entitlement that they give. */
async function processPurchases(
  store: StoreBillingModule,
  allPurchases: NativePurchase[],
): Promise<StoreEntitlement> {
  const purchases = allPurchases.filter(({ productId }) => ALL_PRODUCT_IDS.includes(productId));
  for (const { state, unacknowledgedToken } of purchases) {
    // Play refunds a purchase that is not acknowledged in three days. The writer has paid, so a
    // failure here does not withhold the membership, and the next query retries it.
    if (state === "purchased" && unacknowledgedToken) {
      await store.acknowledge?.(unacknowledgedToken).catch(console.warn);
    }
  }
  return toStoreEntitlement(purchases);
}

async function queryEntitlement(store: StoreBillingModule): Promise<StoreEntitlement> {
  const entitlement = await processPurchases(store, await store.getPurchases());
  // Offline, both stores respond from a cache that lacks the latest renewal. The product request
  // then rejects, so the stored entitlement keeps its three days of grace.
  if (entitlement.status === "notSubscribed") await store.getProducts(ALL_PRODUCT_IDS);
  return entitlement;
}

async function restoreEntitlement(store: StoreBillingModule): Promise<StoreEntitlement> {
  await store.sync?.();
  return queryEntitlement(store);
}

async function purchaseProduct(
  store: StoreBillingModule,
  productId: string,
): Promise<PurchaseResult> {
  // Play would sell the second plan beside an active, pending or suspended one, and charge for both.
  const ownedPurchases = await store.getPurchases();
  const owned = await processPurchases(store, ownedPurchases);
  if (owned.status !== "notSubscribed") return owned;
  if (ownedPurchases.some(({ state }) => state === "suspended")) {
    throw new AppError("BILLING_SUSPENDED", `A suspended purchase blocks productId ${productId}`);
  }

  const entitlement = await processPurchases(store, await store.purchase(productId));
  if (entitlement.status !== "notSubscribed") return entitlement;
  throw new AppError("BILLING_UNVERIFIED", `The purchase of productId ${productId} is unverified`);
}

/** `getModule` is called on first use, so construction succeeds in a build without the module. */
export function createStoreBilling(
  getModule: () => StoreBillingModule,
  storefront: Storefront,
): Billing {
  return {
    storefront,
    async getProducts() {
      const products = await getModule().getProducts(ALL_PRODUCT_IDS).catch(rethrowAsAppError);
      return products.map((product) => ({ ...product, period: parsePeriod(product.period) }));
    },
    purchase: (productId) => purchaseProduct(getModule(), productId).catch(handleCancellation),
    restore: () => restoreEntitlement(getModule()).catch(handleCancellation),
    getEntitlement: () => queryEntitlement(getModule()).catch(rethrowAsAppError),
    subscribeToUpdates(listener) {
      const subscription = getModule().addListener("onPurchasesChange", listener);
      return () => subscription.remove();
    },
  };
}
