import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import type { TargetKind, TargetState } from "@/domain/cloud/targetState";
import { RETAINED_VERSION_COUNT } from "@/domain/cloud/versions";
import { useBackupProgress } from "@/state/backupProgress";
import { SPACING } from "@/theme/tokens";

import { CloudDriveCard } from "./CloudDriveCard";
import { useTargetFlow } from "./useTargetFlow";
import { WebDavCard } from "./WebDavCard";
import { OperationProgressView } from "../OperationProgressView";

interface CloudBackupSectionProps {
  /** Undefined after a failed query. */
  states: Record<TargetKind, TargetState> | undefined;
}

export function CloudBackupSection({ states }: CloudBackupSectionProps) {
  const progress = useBackupProgress((state) => state.progress);
  // The flows are here, not in the cards, so that a failed query does not end a running restore.
  const driveFlow = useTargetFlow("icloud");
  const webDavFlow = useTargetFlow("webdav");

  return (
    <>
      <SectionLabel>Daily backup</SectionLabel>
      {progress && (
        <Card style={styles.progress}>
          <OperationProgressView progress={progress} />
          {progress.cancel && (
            <Button label="Cancel backup" variant="secondary" onPress={progress.cancel} />
          )}
        </Card>
      )}
      {states && <CloudDriveCard state={states.icloud} flow={driveFlow} isPrimary />}
      {states && (
        <WebDavCard state={states.webdav} flow={webDavFlow} isPrimary={!states.icloud.isEnabled} />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {`Runs once a day while Dear Later is open. Your newest ${RETAINED_VERSION_COUNT} backups are kept, and a cloud drive also keeps one a year.`}
      </AppText>
      {driveFlow.dialogs}
      {webDavFlow.dialogs}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.xs },
});
