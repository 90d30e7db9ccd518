import { PRODUCT_IDS } from "@/domain/subscription";

import { createBillingAdapters } from "./device";
import type { NativePurchase, StoreBillingModule } from "./nativeModule";
import { createStoreBilling } from "./storeBilling";
import { GOOGLE_PLAY } from "./storefronts";

const productId = PRODUCT_IDS.monthly;

function createStore(ownedPurchases: NativePurchase[] = []) {
  const store = {
    getProducts: jest.fn().mockResolvedValue([]),
    getPurchases: jest.fn().mockResolvedValue(ownedPurchases),
    purchase: jest.fn(),
    acknowledge: jest.fn().mockResolvedValue(undefined),
    sync: jest.fn(),
    addListener: jest.fn(),
  } satisfies StoreBillingModule;
  return { store, billing: createStoreBilling(() => store, GOOGLE_PLAY) };
}

function buildNativeError(code: string): Error {
  return Object.assign(new Error("Native call failed"), { code });
}

test("constructs the device adapter in a build without the native module", () => {
  expect(createBillingAdapters().billing.storefront.name).toBe("App Store");
});

test("parses a product's ISO 8601 period", async () => {
  const { store, billing } = createStore();
  store.getProducts.mockResolvedValue([{ id: "a", price: 5, displayPrice: "5 €", period: "P3M" }]);

  expect(await billing.getProducts()).toMatchObject([{ period: { unit: "month", count: 3 } }]);
});

test("converts StoreKit's expiry to an instant", async () => {
  const expiresAtMs = Date.parse("2027-02-11T12:00:00Z");
  const { billing } = createStore([{ productId, state: "purchased", expiresAtMs }]);

  expect(await billing.getEntitlement()).toEqual({
    status: "subscribed",
    productId,
    expiresAt: "2027-02-11T12:00:00.000Z",
  });
});

test.each([
  ["pending", "pending"],
  ["suspended", "notSubscribed"],
  ["unverified", "notSubscribed"],
] as const)("neither grants nor acknowledges a purchase that is %s", async (state, status) => {
  const { store, billing } = createStore([{ productId, state, unacknowledgedToken: "token" }]);

  expect(await billing.getEntitlement()).toEqual({ status });
  expect(store.acknowledge).not.toHaveBeenCalled();
});

test("grants nothing for another product", async () => {
  const { billing } = createStore([{ productId: "other", state: "purchased" }]);

  expect(await billing.getEntitlement()).toEqual({ status: "notSubscribed" });
});

test("acknowledges a new purchase", async () => {
  const { store, billing } = createStore();
  store.purchase.mockResolvedValue([{ productId, state: "purchased", unacknowledgedToken: "t1" }]);

  await billing.purchase(productId);

  expect(store.acknowledge).toHaveBeenCalledWith("t1");
});

test("grants a paid purchase whose acknowledgement fails, and retries on the next check", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const { store, billing } = createStore([
    { productId, state: "purchased", unacknowledgedToken: "t1" },
  ]);
  store.acknowledge.mockRejectedValueOnce(buildNativeError("ERR_STORE_UNREACHABLE"));

  expect(await billing.getEntitlement()).toMatchObject({ status: "subscribed" });
  await billing.getEntitlement();

  expect(store.acknowledge).toHaveBeenCalledTimes(2);
  warn.mockRestore();
});

test("reports unreachable instead of not subscribed when the empty response is from a cache", async () => {
  const { store, billing } = createStore([]);
  store.getProducts.mockRejectedValue(buildNativeError("ERR_STORE_UNREACHABLE"));

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: "BILLING_UNREACHABLE" });
});

test("syncs with the App Store only for a restore", async () => {
  const { store, billing } = createStore();
  await billing.getEntitlement();
  expect(store.sync).not.toHaveBeenCalled();

  await billing.restore();

  expect(store.sync).toHaveBeenCalledTimes(1);
});

test("reports a cancelled sign-in as a cancelled restore", async () => {
  const { store, billing } = createStore();
  store.sync.mockRejectedValue(buildNativeError("ERR_STORE_CANCELLED"));

  expect(await billing.restore()).toEqual({ status: "cancelled" });
});

test("reports a cancelled purchase", async () => {
  const { store, billing } = createStore();
  store.purchase.mockRejectedValue(buildNativeError("ERR_STORE_CANCELLED"));

  expect(await billing.purchase(productId)).toEqual({ status: "cancelled" });
});

test.each([
  ["ERR_STORE_UNREACHABLE", "BILLING_UNREACHABLE"],
  ["ERR_STORE_REFUSED", "BILLING_REFUSED"],
  ["ERR_STORE_ALREADY_OWNED", "BILLING_ALREADY_OWNED"],
])("rejects a purchase that fails with %s as %s", async (nativeCode, code) => {
  const { store, billing } = createStore();
  store.purchase.mockRejectedValue(buildNativeError(nativeCode));

  await expect(billing.purchase(productId)).rejects.toMatchObject({ code });
});

test("rejects a purchase that StoreKit could not verify", async () => {
  const { store, billing } = createStore();
  store.purchase.mockResolvedValue([{ productId, state: "unverified" }]);

  await expect(billing.purchase(productId)).rejects.toMatchObject({ code: "BILLING_UNVERIFIED" });
});

test.each(["purchased", "pending"] as const)(
  "does not sell a second plan beside one that is %s",
  async (state) => {
    const { store, billing } = createStore([{ productId: PRODUCT_IDS.monthly, state }]);

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(store.purchase).not.toHaveBeenCalled();
  },
);

test("refuses a purchase while a subscription is suspended", async () => {
  const { billing } = createStore([{ productId: PRODUCT_IDS.monthly, state: "suspended" }]);

  await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({
    code: "BILLING_SUSPENDED",
  });
});
