import { useCallback } from "react";

import { AppError } from "@/domain/errors";
import { refreshEntitlement } from "@/services/membership/membership";
import { recordFailedCheck, recordStoreResponse } from "@/state/billingStatus";

import { useServiceContext } from "./useServiceContext";

/** Returns a function that queries the store. The Membership screen reports a failure as a status. */
export function useEntitlementCheck(): () => Promise<void> {
  const context = useServiceContext();

  return useCallback(async () => {
    try {
      recordStoreResponse(await refreshEntitlement(context));
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      recordFailedCheck();
    }
  }, [context]);
}
