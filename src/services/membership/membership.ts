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

// Answers arrive out of order. A check is numbered when it starts, and a purchase or a restore
// when it ends, so a slow check never overwrites a later answer.
let lastIssuedSequence = 0;
let lastStoredSequence = 0;

function issueSequence(): number {
  lastIssuedSequence += 1;
  return lastIssuedSequence;
}

async function storeAnswer(
  context: ServiceContext,
  answer: StoreEntitlement,
  sequence: number,
): Promise<void> {
  if (sequence < lastStoredSequence) return;
  lastStoredSequence = sequence;
  await context.database.write(async (sql) => {
    const { now } = getCurrentTime(context);
    const entitlement = applyStoreEntitlement(await readEntitlement(sql), answer, now);
    if (entitlement) await writeEntitlement(sql, entitlement);
  });
}

export function getStoredEntitlement(context: ServiceContext): Promise<Entitlement | null> {
  return context.database.read(readEntitlement);
}

export async function listProducts(context: ServiceContext): Promise<Product[]> {
  return sortProducts(await context.billing.getProducts());
}

/** Asks the store and stores its answer. A failure leaves the stored entitlement unchanged. */
export async function refreshEntitlement(context: ServiceContext): Promise<StoreEntitlement> {
  const sequence = issueSequence();
  const answer = await context.billing.getEntitlement();
  await storeAnswer(context, answer, sequence);
  return answer;
}

export async function purchaseMembership(
  context: ServiceContext,
  productId: string,
): Promise<PurchaseResult> {
  const result = await context.billing.purchase(productId);
  if (result.status === "subscribed") await storeAnswer(context, result, issueSequence());
  return result;
}

export async function restorePurchases(context: ServiceContext): Promise<RestoreResult> {
  const result = await context.billing.restore();
  if (result.status !== "cancelled") await storeAnswer(context, result, issueSequence());
  return result;
}
