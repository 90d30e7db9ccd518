import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getErrorMessage } from "@/domain/errors";
import { useQuery } from "@/hooks/useQuery";
import { getJournalSize } from "@/services/backup/journalSize";

import { CloudBackupSection } from "./cloud/CloudBackupSection";
import { JournalSummaryCard } from "./JournalSummaryCard";
import { LocalBackupSection } from "./LocalBackupSection";

export function BackupScreen() {
  const { data: size, error, retry } = useQuery(getJournalSize);
  const isEmpty = size?.letterCount === 0 && size.entryCount === 0;

  // The sections stay mounted after a failed query: they may be running a restore.
  return (
    <Screen header={<ScreenHeader leading="menu" overline="Keep it safe" title="Backup" />}>
      {size && <JournalSummaryCard size={size} isEmpty={isEmpty} />}
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: retry }}
        />
      )}
      {size || error ? (
        <>
          <LocalBackupSection isJournalEmpty={isEmpty} />
          <CloudBackupSection />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
