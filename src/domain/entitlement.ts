import { z } from "zod";

import type { Instant } from "./dates";
import type { StoreEntitlement } from "./subscription";

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  isMember: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type MembershipStatus =
  | { type: "free" }
  | { type: "member"; periodEndsAt: Instant | null }
  | { type: "offlineGrace"; graceEndsAt: Instant }
  /** The grace period ended before the store responded. */
  | { type: "unconfirmed" }
  | { type: "lapsed" };

function getExpiryTime(entitlement: Entitlement): number {
  return Date.parse(entitlement.expiresAt ?? entitlement.lastCheckedAt);
}

/** The stored entitlement holds until `expiresAt` plus three days. */
export function isMembershipActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isMember) return false;
  return now.getTime() <= getExpiryTime(entitlement) + OFFLINE_GRACE_MS;
}

/** Returns the entitlement to store after the store's response, or null when nothing changes. */
export function applyStoreEntitlement(
  stored: Entitlement | null,
  response: StoreEntitlement,
  now: Instant,
): Entitlement | null {
  if (response.status !== "subscribed") {
    return stored?.isMember ? { ...stored, isMember: false, lastCheckedAt: now } : null;
  }
  // Google Play reports no expiry, and the App Store reports a past one while it retries a payment.
  const expiresAt =
    response.expiresAt !== null && response.expiresAt > now ? response.expiresAt : now;
  return { isMember: true, productId: response.productId, expiresAt, lastCheckedAt: now };
}

export function getMembershipStatus(
  entitlement: Entitlement | null,
  now: Date,
  hasLastCheckFailed: boolean,
): MembershipStatus {
  if (!entitlement?.isMember) return { type: entitlement?.productId ? "lapsed" : "free" };
  if (!isMembershipActive(entitlement, now)) return { type: "unconfirmed" };

  const expiryTime = getExpiryTime(entitlement);
  if (hasLastCheckFailed && now.getTime() >= expiryTime) {
    const graceEndsAt = new Date(expiryTime + OFFLINE_GRACE_MS).toISOString();
    return { type: "offlineGrace", graceEndsAt };
  }
  const hasKnownEnd = expiryTime > Math.max(now.getTime(), Date.parse(entitlement.lastCheckedAt));
  return { type: "member", periodEndsAt: hasKnownEnd ? entitlement.expiresAt : null };
}
