import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getNewestBackupTime, hasBackupFailed } from "@/domain/cloud/targetState";
import { getErrorMessage } from "@/domain/errors";
import { useQuery } from "@/hooks/useQuery";
import { getBackupOverview } from "@/services/backup/backupOverview";

import { CloudBackupSection } from "./cloud/CloudBackupSection";
import { TargetFailureNotice } from "./cloud/TargetFailureNotice";
import { JournalSummaryCard } from "./JournalSummaryCard";
import { LocalBackupSection } from "./LocalBackupSection";

export function BackupScreen() {
  const { data, error, retry } = useQuery(getBackupOverview);
  const size = data?.journalSize;
  const states = Object.values(data?.targetStates ?? {});
  const isEmpty = size?.letterCount === 0 && size.entryCount === 0;

  // The sections stay mounted after a failed query: they may be running a restore.
  return (
    <Screen header={<ScreenHeader leading="menu" overline="Keep it safe" title="Backup" />}>
      {states.filter(hasBackupFailed).map((state) => (
        <TargetFailureNotice key={state.kind} state={state} />
      ))}
      {size && (
        <JournalSummaryCard
          size={size}
          isEmpty={isEmpty}
          lastBackupAt={getNewestBackupTime(states)}
        />
      )}
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: retry }}
        />
      )}
      {size || error ? (
        <>
          <CloudBackupSection states={data?.targetStates} />
          <LocalBackupSection isJournalEmpty={isEmpty} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
