import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/overlay/Dialog";
import { useToast } from "@/components/overlay/useToast";
import { AppError, getErrorCode, getErrorMessage } from "@/domain/errors";
import { useServiceContext } from "@/hooks/useServiceContext";
import {
  runExclusiveOperation,
  type Operation,
  type OperationProgress,
} from "@/services/backup/exclusiveOperation";

import { ProgressDialog } from "./ProgressDialog";

interface OperationTitles {
  progress: string;
  failure: string;
}

interface Report {
  title: string;
  message: string;
}

export interface ExclusiveOperationRunner {
  /** Shows the progress and any failure. Resolves to undefined after a failure or Cancel. */
  run<Result>(
    titles: OperationTitles,
    task: (operation: Operation) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** Shows an outcome that needs longer on screen than a toast. */
  showReport(report: Report): void;
  /** The caller renders these. */
  dialogs: ReactNode;
}

export function useExclusiveOperation(): ExclusiveOperationRunner {
  const context = useServiceContext();
  const showToast = useToast();
  const [running, setRunning] = useState<{ title: string; progress: OperationProgress } | null>();
  const [report, setReport] = useState<Report | null>(null);
  const closeReport = () => setReport(null);

  const run: ExclusiveOperationRunner["run"] = async (titles, task) => {
    try {
      return await runExclusiveOperation(context, task, {
        onProgress: (progress) => setRunning(progress && { title: titles.progress, progress }),
      });
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      if (getErrorCode(error) === "CANCELLED") showToast(getErrorMessage(error));
      else setReport({ title: titles.failure, message: getErrorMessage(error) });
      return undefined;
    }
  };

  const dialogs = (
    <>
      {running && <ProgressDialog {...running} />}
      {report && (
        <Dialog
          visible
          {...report}
          onClose={closeReport}
          actions={<Button label="OK" onPress={closeReport} />}
        />
      )}
    </>
  );
  return { run, showReport: setReport, dialogs };
}
