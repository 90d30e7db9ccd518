import { useEffect } from "react";

import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useEntitlementCheck } from "@/hooks/useEntitlementCheck";
import { useServiceContext } from "@/hooks/useServiceContext";
import { resetBillingStatus } from "@/state/billingStatus";

/** Checks the entitlement at launch, on return to the foreground and on each store update. */
export function useMembershipSync(): void {
  const { billing } = useServiceContext();
  const checkEntitlement = useEntitlementCheck();

  useEffect(() => {
    resetBillingStatus();
    void checkEntitlement();
    return billing.subscribeToUpdates(checkEntitlement);
  }, [billing, checkEntitlement]);

  useAppStateChange((status) => {
    if (status === "active") void checkEntitlement();
  });
}
