import noop from "lodash/noop";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/overlay/Dialog";
import type { OperationProgress } from "@/services/backup/exclusiveOperation";

import { OperationProgressView } from "./OperationProgressView";

interface ProgressDialogProps {
  title: string;
  progress: OperationProgress;
}

/** Blocks the app during an operation. Android back does nothing, so a stray swipe cancels nothing. */
export function ProgressDialog({ title, progress }: ProgressDialogProps) {
  const { cancel } = progress;

  return (
    <Dialog
      visible
      title={title}
      message="Keep Dear Later open until this finishes."
      onClose={noop}
      actions={cancel && <Button label="Cancel" variant="secondary" onPress={cancel} />}
    >
      <OperationProgressView progress={progress} />
    </Dialog>
  );
}
