import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import { SettingsRow } from "@/components/SettingsRow";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { deleteAllData } from "@/services/backup/deleteAllData";
import { findRecoveryKey } from "@/services/backup/findRecoveryKey";

import { RecoveryKeyText } from "./RecoveryKeyText";
import { useCloseOtherScreens } from "./useCloseOtherScreens";
import { useExclusiveOperation } from "./useExclusiveOperation";

const TITLES = { progress: "Deleting", failure: "Not everything was deleted" };

export function DeleteAllDataRow() {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const closeOtherScreens = useCloseOtherScreens();
  const runner = useExclusiveOperation();

  async function confirmKeyIsSaved(): Promise<boolean> {
    const recoveryKey = await findRecoveryKey(context);
    if (recoveryKey === null) return true;
    return confirm({
      title: "Save your recovery key first",
      message:
        "It will be removed from this phone too. Your encrypted backups can’t be opened without it.",
      content: <RecoveryKeyText recoveryKey={recoveryKey} />,
      confirmLabel: "I’ve saved it",
    });
  }

  function confirmDeletion(): Promise<boolean> {
    return confirm({
      title: "Delete all data?",
      message:
        "Every letter, check-in and attachment on this phone will be gone for good, along with your backup settings and passwords.\n\nBackups stored elsewhere stay, and so does your subscription.",
      typedConfirmation: "DELETE",
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
  }

  const deletion = useAction(async () => {
    if (!closeOtherScreens() || !(await confirmKeyIsSaved()) || !(await confirmDeletion())) return;
    await runner.run(TITLES, async (operation) => {
      await deleteAllData(context, operation);
      showToast("All data was deleted.");
    });
  });

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        title="Delete all data"
        status="Erase everything on this phone"
        isDanger
        onPress={deletion.run}
      />
      {runner.dialogs}
    </>
  );
}
