import { useState } from "react";

import { useToast } from "@/components/overlay/useToast";
import { AppError, getErrorMessage } from "@/domain/errors";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import { purchaseMembership, restorePurchases } from "@/services/membership/membership";
import { recordStoreResponse, resetBillingStatus } from "@/state/billingStatus";

const RESTORE_MESSAGES = {
  subscribed: "Your membership is restored.",
  pending: "Your purchase is still waiting for approval.",
  notSubscribed: "No active membership was found for this store account.",
};

export function usePurchaseActions() {
  const context = useServiceContext();
  const { system } = useAdapters();
  const showToast = useToast();
  // A toast could expire behind the store's own sheet, so a failed purchase stays on screen.
  const [purchaseErrorMessage, setPurchaseErrorMessage] = useState<string | null>(null);

  const purchase = useAction(async (productId: string) => {
    setPurchaseErrorMessage(null);
    try {
      const result = await purchaseMembership(context, productId);
      recordStoreResponse(result);
      if (result.status === "subscribed") system.playHaptic("success");
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setPurchaseErrorMessage(getErrorMessage(error));
    }
  });

  const restore = useAction(async () => {
    setPurchaseErrorMessage(null);
    const result = await restorePurchases(context);
    if (result.status === "cancelled") return;
    // A restore is a full sync, so it also clears a request that was declined.
    resetBillingStatus();
    recordStoreResponse(result);
    showToast(RESTORE_MESSAGES[result.status]);
  });

  return { purchase, restore, purchaseErrorMessage };
}
