import { requireNativeModule } from "expo";

export interface NativeProduct {
  id: string;
  price: number;
  displayPrice: string;
  /** An ISO 8601 duration such as `P1M`. */
  period: string;
}

export interface NativePurchase {
  productId: string;
  state: "purchased" | "pending" | "suspended" | "unverified";
  /** Milliseconds since the epoch. StoreKit only. */
  expiresAtMs?: number;
  /** The purchase token, until it is acknowledged. Play only. */
  unacknowledgedToken?: string | null;
}

/** The functions of `modules/store-billing`. They report the store's data and grant nothing. */
export interface StoreBillingModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  getPurchases(): Promise<NativePurchase[]>;
  purchase(productId: string): Promise<NativePurchase[]>;
  /** Play only. StoreKit transactions are finished natively. */
  acknowledge?(purchaseToken: string): Promise<void>;
  /** StoreKit only. Runs `AppStore.sync`, which asks the user to sign in. */
  sync?(): Promise<void>;
  addListener(eventName: "onPurchasesChange", listener: () => void): { remove(): void };
}

export function getStoreBillingModule(): StoreBillingModule {
  return requireNativeModule<StoreBillingModule>("StoreBilling");
}
