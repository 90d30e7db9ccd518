import { useState, type ReactNode } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import { formatDate, toLocalDate } from "@/domain/dates";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import {
  restoreBackup,
  type ArchiveSource,
  type RestorePrompts,
} from "@/services/backup/restoreBackup";

import { RecoveryKeyPrompt, type RecoveryKeyPromptProps } from "./RecoveryKeyPrompt";
import { RestoreComparisonView } from "./RestoreComparisonView";
import { useCloseOtherScreens } from "./useCloseOtherScreens";
import { useExclusiveOperation } from "./useExclusiveOperation";

const TITLES = { progress: "Restoring", failure: "Nothing was restored" };

export interface RestoreFlow {
  /** Runs the whole restore with its dialogs. Resolves to true if the journal was replaced. */
  start(fetchArchive: ArchiveSource): Promise<boolean>;
  /** The caller renders these, and stays mounted until `start` resolves. */
  dialogs: ReactNode;
}

export function useRestoreFlow(): RestoreFlow {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatTime = useTimeFormatter();
  const closeOtherScreens = useCloseOtherScreens();
  const runner = useExclusiveOperation();
  const [keyPrompt, setKeyPrompt] = useState<RecoveryKeyPromptProps | null>(null);

  const prompts: RestorePrompts = {
    requestRecoveryKey: (rejectedKey) =>
      new Promise<string | null>((onAnswer) => setKeyPrompt({ rejectedKey, onAnswer })).finally(
        () => setKeyPrompt(null),
      ),
    confirmRestore(comparison) {
      const date = formatDate(toLocalDate(comparison.exportedAt), "long");
      return confirm({
        title: "Restore this backup?",
        message: `Made on ${date} at ${formatTime(comparison.exportedAt)}. It replaces everything now in Dear Later.`,
        content: <RestoreComparisonView comparison={comparison} />,
        typedConfirmation: "RESTORE",
        confirmLabel: "Restore backup",
        isDestructive: true,
      });
    },
  };

  async function start(fetchArchive: ArchiveSource): Promise<boolean> {
    if (!closeOtherScreens()) return false;
    const wasRestored = await runner.run(TITLES, (operation) =>
      restoreBackup(context, operation, fetchArchive, prompts),
    );
    if (wasRestored) showToast("Your journal is restored.");
    return wasRestored ?? false;
  }

  const dialogs = (
    <>
      {runner.dialogs}
      {keyPrompt && <RecoveryKeyPrompt {...keyPrompt} />}
    </>
  );
  return { start, dialogs };
}
