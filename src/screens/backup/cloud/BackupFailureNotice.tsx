import { router } from "expo-router";

import { Notice } from "@/components/Notice";
import { ERROR_MESSAGES } from "@/domain/errors";
import { useQuery } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { getTargetStates } from "@/services/cloud/targets";

import { getTargetLabels } from "./targetLabels";

/** Renders nothing unless an enabled target has failed. */
export function BackupFailureNotice() {
  const { cloudDrive } = useServiceContext();
  const { data: states } = useQuery(getTargetStates);
  const failure = Object.values(states ?? {}).find(
    ({ isEnabled, lastStatus }) => isEnabled && lastStatus === "failed",
  );
  if (!failure) return null;

  return (
    <Notice
      tone="warning"
      title={`Couldn't back up to ${getTargetLabels(failure.kind, cloudDrive).destination}`}
      message={ERROR_MESSAGES[failure.lastError ?? "UNEXPECTED"]}
      action={{ label: "Open Backup", onPress: () => router.navigate("/backup") }}
    />
  );
}
