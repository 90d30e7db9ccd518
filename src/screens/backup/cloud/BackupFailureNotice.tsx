import { router } from "expo-router";

import { hasBackupFailed } from "@/domain/cloud/targetState";
import { useQuery } from "@/hooks/useQuery";
import { getTargetStates } from "@/services/cloud/targets";

import { TargetFailureNotice } from "./TargetFailureNotice";

/** Home's link to Backup. Renders nothing unless an enabled target has failed. */
export function BackupFailureNotice() {
  const { data: states } = useQuery(getTargetStates);
  const failedState = Object.values(states ?? {}).find(hasBackupFailed);
  if (!failedState) return null;

  return (
    <TargetFailureNotice
      state={failedState}
      action={{ label: "Open Backup", onPress: () => router.navigate("/backup") }}
    />
  );
}
