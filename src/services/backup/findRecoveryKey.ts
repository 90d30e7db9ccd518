import { SECRET_KEYS } from "@/domain/backup/secretKeys";

import type { ServiceContext } from "../context";

/**
 * Returns the stored key for a restore or delete-all, or null. Android's keystore can lose the
 * ability to decrypt an entry, and that must block neither, so a read error is only logged.
 */
export async function findRecoveryKey({ secureStore }: ServiceContext): Promise<string | null> {
  return (await secureStore.get(SECRET_KEYS.recoveryKey).catch(console.error)) ?? null;
}
