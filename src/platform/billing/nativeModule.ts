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
  /** StoreKit's transaction id, or Play's purchase token. */
  token: string;
  state: "purchased" | "pending" | "suspended" | "unverified";
  needsAcknowledgement: boolean;
  /** Milliseconds since the epoch. StoreKit only. */
  expiresAtMs?: number | null;
}

/** The functions of `modules/store-billing`. They report the store's data and decide nothing. */
export interface StoreBillingModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  getPurchases(): Promise<NativePurchase[]>;
  purchase(productId: string): Promise<"purchased" | "pending">;
  /** Play only: StoreKit transactions are finished natively, so none needs it. */
  acknowledge(token: string): Promise<void>;
  /** Runs `AppStore.sync`. Play has no equivalent, and resolves at once. */
  sync(): Promise<void>;
  addListener(eventName: "onPurchasesChange", listener: () => void): { remove(): void };
}

export function getStoreBillingModule(): StoreBillingModule {
  return requireNativeModule<StoreBillingModule>("StoreBilling");
}
