import { readEntitlement, writeEntitlement } from "@/database/preferenceRepository";
import { applyStoreEntitlement, type Entitlement } from "@/domain/entitlement";
import {
  sortProducts,
  type Product,
  type PurchaseResult,
  type RestoreResult,
  type StoreEntitlement,
} from "@/domain/subscription";

import { getCurrentTime, type ServiceContext } from "../context";

// Responses arrive out of order. A check is numbered when it starts, and a purchase or a restore
// when it ends, so a slow check never overwrites a later response.
let lastIssuedSequence = 0;
let lastStoredSequence = 0;

function issueSequence(): number {
  lastIssuedSequence += 1;
  return lastIssuedSequence;
}

async function saveStoreResponse(
  context: ServiceContext,
  response: StoreEntitlement,
  sequence: number,
): Promise<void> {
  if (sequence < lastStoredSequence) return;
  lastStoredSequence = sequence;
  await context.database.write(async (sql) => {
    const { now } = getCurrentTime(context);
    const entitlement = applyStoreEntitlement(await readEntitlement(sql), response, now);
    if (entitlement) await writeEntitlement(sql, entitlement);
  });
}

export function getStoredEntitlement(context: ServiceContext): Promise<Entitlement | null> {
  return context.database.read(readEntitlement);
}

export async function listProducts(context: ServiceContext): Promise<Product[]> {
  return sortProducts(await context.billing.getProducts());
}

/** Queries the store and saves its response. A failure leaves the stored entitlement unchanged. */
export async function refreshEntitlement(context: ServiceContext): Promise<StoreEntitlement> {
  const sequence = issueSequence();
  const response = await context.billing.getEntitlement();
  await saveStoreResponse(context, response, sequence);
  return response;
}

export async function purchaseMembership(
  context: ServiceContext,
  productId: string,
): Promise<PurchaseResult> {
  const result = await context.billing.purchase(productId);
  if (result.status === "subscribed") await saveStoreResponse(context, result, issueSequence());
  return result;
}

export async function restorePurchases(context: ServiceContext): Promise<RestoreResult> {
  const result = await context.billing.restore();
  if (result.status !== "cancelled") await saveStoreResponse(context, result, issueSequence());
  return result;
}
