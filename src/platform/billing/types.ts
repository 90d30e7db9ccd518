import type {
  Product,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from "@/domain/subscription";

export interface Storefront {
  /** Reads well after "your" and before "account". */
  name: string;
  manageSubscriptionUrl: string;
  termsUrl: string;
}

/** A store failure rejects with an `AppError` whose code starts with `BILLING_`. */
export interface Billing {
  storefront: Storefront;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in, so only "Restore purchases" calls it. */
  restore(): Promise<RestoreResult>;
  /** Never prompts. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` after a renewal, a refund or an approval. Returns the unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
}

export interface BillingAdapters {
  billing: Billing;
}
