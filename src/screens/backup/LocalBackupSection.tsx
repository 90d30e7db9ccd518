import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { SettingsRow } from "@/components/SettingsRow";
import { formatCount } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { createLocalZipTarget, exportLocalZip } from "@/services/backup/localZipTarget";
import { SPACING } from "@/theme/tokens";

import { useExclusiveOperation } from "./useExclusiveOperation";
import { useRestoreFlow } from "./useRestoreFlow";

const EXPORT_TITLES = { progress: "Exporting", failure: "Nothing was exported" };

export function LocalBackupSection({ isJournalEmpty }: { isJournalEmpty: boolean }) {
  const context = useServiceContext();
  const runner = useExclusiveOperation();
  const restoreFlow = useRestoreFlow();

  const zipExport = useAction(async () => {
    const archive = await runner.run(EXPORT_TITLES, (operation) =>
      exportLocalZip(context, operation),
    );
    if (!archive || archive.missingMediaCount === 0) return;
    runner.showReport({
      title: "Some files were missing",
      message: `${formatCount(archive.missingMediaCount, "attachment")} couldn’t be found on this phone. Everything else is in the zip.`,
    });
  });

  const zipImport = useAction(async () => {
    const target = createLocalZipTarget(context);
    const [version] = await target.list();
    if (version) await restoreFlow.start((uri, options) => target.get(version, uri, options));
  });

  return (
    <>
      <SectionLabel>Zip file</SectionLabel>
      <RowGroup>
        <SettingsRow
          icon="share-outline"
          title="Export to zip"
          status={isJournalEmpty ? "Nothing to export yet" : "Save or send your whole journal"}
          isBusy={zipExport.isRunning}
          disabled={isJournalEmpty}
          onPress={zipExport.run}
        />
        <SettingsRow
          icon="download-outline"
          title="Import from zip"
          status="Replace this journal with a backup"
          isBusy={zipImport.isRunning}
          onPress={zipImport.run}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        An exported zip isn’t encrypted. Whoever has it can read your letters, even sealed ones.
      </AppText>
      {runner.dialogs}
      {restoreFlow.dialogs}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
