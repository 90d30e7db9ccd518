import { useCallback } from "react";

import { AppError } from "@/domain/errors";
import { refreshEntitlement } from "@/services/membership/membership";
import { recordFailedCheck, recordStoreAnswer } from "@/state/billingStatus";

import { useServiceContext } from "./useServiceContext";

/** Returns a function that asks the store. The Membership screen reports a failure as a status. */
export function useEntitlementCheck(): () => Promise<void> {
  const context = useServiceContext();

  return useCallback(async () => {
    try {
      recordStoreAnswer(await refreshEntitlement(context));
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      recordFailedCheck();
    }
  }, [context]);
}
