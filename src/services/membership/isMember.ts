import { readEntitlement } from "@/database/preferenceRepository";
import { isMembershipActive } from "@/domain/entitlement";

import type { ServiceContext } from "../context";

/** Reads the stored entitlement, without waiting for the store. */
export async function isMember(context: ServiceContext): Promise<boolean> {
  return isMembershipActive(await context.database.read(readEntitlement), context.clock.now());
}
