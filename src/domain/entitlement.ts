import { z } from "zod";

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  isMember: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The stored entitlement holds until `expiresAt` plus three days. */
export function isMembershipActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isMember) return false;
  const expiresAt = Date.parse(entitlement.expiresAt ?? entitlement.lastCheckedAt);
  return now.getTime() <= expiresAt + OFFLINE_GRACE_MS;
}
