import type { Instant } from "./dates";
import { formatCount } from "./text";

/** The same ids are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = {
  yearly: "dearlater.membership.yearly",
  monthly: "dearlater.membership.monthly",
};

const PERIODS_PER_YEAR = { day: 365, week: 52, month: 12, year: 1 };

export interface BillingPeriod {
  unit: keyof typeof PERIODS_PER_YEAR;
  count: number;
}

export interface Product {
  id: string;
  /** In the storefront's currency. It is used only to compare products. */
  price: number;
  /** The price as the store formats it. */
  displayPrice: string;
  period: BillingPeriod;
}

/** What the store knows about the purchasing account. Google Play reports no `expiresAt`. */
export type StoreEntitlement =
  | { status: "subscribed"; productId: string; expiresAt: Instant | null }
  | { status: "pending" }
  | { status: "notSubscribed" };

export type PurchaseResult =
  Exclude<StoreEntitlement, { status: "notSubscribed" }> | { status: "cancelled" };

export type RestoreResult = StoreEntitlement | { status: "cancelled" };

/** Formats as "month" or "3 months", to follow "per" or "every". */
export function formatPeriod({ unit, count }: BillingPeriod): string {
  return count === 1 ? unit : formatCount(count, unit);
}

export function formatPlanName(period: BillingPeriod): string {
  const names = { day: "Daily", week: "Weekly", month: "Monthly", year: "Yearly" };
  return period.count === 1 ? names[period.unit] : `Every ${formatPeriod(period)}`;
}

function getYearlyCost({ price, period }: Product): number {
  return (price * PERIODS_PER_YEAR[period.unit]) / period.count;
}

/** Orders by cost per year, lowest first. */
export function sortProducts(products: Product[]): Product[] {
  return [...products].sort((first, second) => getYearlyCost(first) - getYearlyCost(second));
}

/** Returns the saving against the most expensive of `products`, rounded down. */
export function getSavingPercent(product: Product, products: Product[]): number {
  const highestCost = Math.max(...products.map(getYearlyCost));
  return Math.floor((100 * (highestCost - getYearlyCost(product))) / highestCost);
}
