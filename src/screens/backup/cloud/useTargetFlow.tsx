import { useState, type ReactNode } from "react";

import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import type { TargetKind } from "@/domain/cloud/targetState";
import type { StoredVersion } from "@/domain/cloud/versions";
import { formatDate, toLocalDate } from "@/domain/dates";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { findRecoveryKey } from "@/services/backup/findRecoveryKey";
import { runAutomaticBackups } from "@/services/cloud/automaticBackup";
import { backUpToTarget } from "@/services/cloud/backUpToTarget";
import type { Connection } from "@/services/cloud/connectTarget";
import { getTargetState, openTarget } from "@/services/cloud/targets";
import { setBackupProgress } from "@/state/backupProgress";

import { EncryptionSheet } from "./EncryptionSheet";
import { getTargetLabels, type TargetLabels } from "./targetLabels";
import { VersionSheet } from "./VersionSheet";
import { useExclusiveOperation } from "../useExclusiveOperation";
import { useRestoreFlow } from "../useRestoreFlow";

const BACKUP_TITLES = { progress: "Backing up", failure: "Nothing was backed up" };

export interface TargetFlow {
  labels: TargetLabels;
  /** Offers a restore, asks about encryption, and starts the first backup. */
  finishSetup(connection: Connection): Promise<void>;
  backUpNow(): Promise<void>;
  restore(): Promise<void>;
  changeEncryption(): Promise<void>;
  /** The caller renders these. */
  dialogs: ReactNode;
}

/** The user's actions on one target, with their sheets and dialogs. */
export function useTargetFlow(kind: TargetKind): TargetFlow {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const runner = useExclusiveOperation();
  const restoreFlow = useRestoreFlow();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const labels = getTargetLabels(kind, context.cloudDrive);

  function showSheet<Result>(render: (onResult: (result: Result) => void) => ReactNode) {
    return new Promise<Result>((resolve) => setSheet(render(resolve))).finally(() =>
      setSheet(null),
    );
  }

  async function restoreVersion(): Promise<void> {
    const version = await showSheet<StoredVersion | null>((onResult) => (
      <VersionSheet kind={kind} labels={labels} onResult={onResult} />
    ));
    if (!version) return;
    await restoreFlow.start(async (destinationUri, options) => {
      const target = await openTarget(context, kind);
      await target.get(version, destinationUri, options);
    });
  }

  /** Resolves to true if the user stored a choice. */
  async function askAboutEncryption(): Promise<boolean> {
    const state = await getTargetState(context, kind);
    const storedKey = await findRecoveryKey(context);
    return showSheet<boolean>((onResult) => (
      <EncryptionSheet state={state} labels={labels} storedKey={storedKey} onResult={onResult} />
    ));
  }

  async function ensureEncryptionChoice(): Promise<boolean> {
    const { encryption } = await getTargetState(context, kind);
    return encryption !== null || askAboutEncryption();
  }

  function offerRestore({ createdAt }: StoredVersion): Promise<boolean> {
    const date = formatDate(toLocalDate(createdAt), "long");
    return confirm({
      title: "There are backups here",
      message: `The newest is from ${date}. Whatever you choose, they stay where they are.`,
      confirmLabel: "Choose one to restore",
      cancelLabel: "Not now",
    });
  }

  const startAutomaticBackups = () => void runAutomaticBackups(context, setBackupProgress);

  const setup = useAction(async ({ restorableVersion }: Connection) => {
    if (restorableVersion && (await offerRestore(restorableVersion))) await restoreVersion();
    if (await ensureEncryptionChoice()) startAutomaticBackups();
  });

  const encryptionChange = useAction(async () => {
    if (await askAboutEncryption()) startAutomaticBackups();
  });

  const backup = useAction(async () => {
    if (!(await ensureEncryptionChoice())) return;
    await runner.run(BACKUP_TITLES, async (operation) => {
      await backUpToTarget(context, operation, kind);
      showToast(labels.success);
    });
  });

  const restoration = useAction(restoreVersion);

  return {
    labels,
    finishSetup: setup.run,
    backUpNow: backup.run,
    restore: restoration.run,
    changeEncryption: encryptionChange.run,
    dialogs: (
      <>
        {sheet}
        {runner.dialogs}
        {restoreFlow.dialogs}
      </>
    ),
  };
}
