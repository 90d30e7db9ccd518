import type { ComponentProps } from "react";

import { Notice } from "@/components/Notice";
import type { TargetState } from "@/domain/cloud/targetState";
import { ERROR_MESSAGES } from "@/domain/errors";
import { useServiceContext } from "@/hooks/useServiceContext";

import { getTargetLabels } from "./targetLabels";

interface TargetFailureNoticeProps extends Pick<ComponentProps<typeof Notice>, "action"> {
  state: TargetState;
}

export function TargetFailureNotice({ state, action }: TargetFailureNoticeProps) {
  const { cloudDrive } = useServiceContext();

  return (
    <Notice
      tone="warning"
      title={`Couldn’t back up to ${getTargetLabels(state.kind, cloudDrive).destination}`}
      message={ERROR_MESSAGES[state.lastError ?? "UNEXPECTED"]}
      action={action}
    />
  );
}
