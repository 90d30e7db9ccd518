import { SettingsRow } from "@/components/SettingsRow";
import { formatCount } from "@/domain/text";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import { shareReadableExport } from "@/services/export/shareReadableExport";

import { useExclusiveOperation } from "../backup/useExclusiveOperation";

const TITLES = { progress: "Making a readable copy", failure: "No copy was made" };

export function ReadableExportRow() {
  const context = useServiceContext();
  const { system } = useAdapters();
  const runner = useExclusiveOperation();

  async function exportJournal(): Promise<void> {
    const { uses24HourClock } = system.getLocaleSettings();
    const readableExport = await runner.run(TITLES, (operation) =>
      shareReadableExport(context, operation, uses24HourClock),
    );
    if (!readableExport?.missingFileCount) return;
    runner.showReport({
      title: `${formatCount(readableExport.missingFileCount, "attachment")} left out`,
      message: "The copy holds everything else, and names each file that wasn’t on this phone.",
    });
  }

  return (
    <>
      <SettingsRow
        icon="book-outline"
        title="Export a readable copy"
        status="Check-ins and opened letters"
        onPress={exportJournal}
      />
      {runner.dialogs}
    </>
  );
}
