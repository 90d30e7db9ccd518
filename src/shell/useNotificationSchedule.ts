import { useEffect } from "react";

import { useServiceContext } from "@/hooks/useServiceContext";
import { reconcileNotifications } from "@/services/notifications/reconcileNotifications";
import { dataRevisionStore } from "@/state/dataRevision";

/** Reconciles at launch and on every data revision, so no feature can forget to. */
export function useNotificationSchedule(): void {
  const context = useServiceContext();

  useEffect(() => {
    const reconcileSchedule = () => reconcileNotifications(context).catch(console.error);
    void reconcileSchedule();
    return dataRevisionStore.subscribe(reconcileSchedule);
  }, [context]);
}
