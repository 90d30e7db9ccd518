import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { RETAINED_VERSION_COUNT } from "@/domain/cloud/versions";
import { getErrorMessage } from "@/domain/errors";
import { useQuery } from "@/hooks/useQuery";
import { getTargetStates } from "@/services/cloud/targets";
import { useBackupProgress } from "@/state/backupProgress";
import { SPACING } from "@/theme/tokens";

import { CloudDriveCard } from "./CloudDriveCard";
import { useTargetFlow } from "./useTargetFlow";
import { WebDavCard } from "./WebDavCard";
import { OperationProgressView } from "../OperationProgressView";

export function CloudBackupSection() {
  const { data: states, error, retry } = useQuery(getTargetStates);
  const progress = useBackupProgress((state) => state.progress);
  // The flows are here, not in the cards, so that a failed query does not end a running restore.
  const driveFlow = useTargetFlow("icloud");
  const webDavFlow = useTargetFlow("webdav");

  return (
    <>
      <SectionLabel>Daily backup</SectionLabel>
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: retry }}
        />
      )}
      {progress && (
        <Card style={styles.progress}>
          <OperationProgressView progress={progress} />
          {progress.cancel && (
            <Button label="Cancel backup" variant="secondary" onPress={progress.cancel} />
          )}
        </Card>
      )}
      {states && <CloudDriveCard state={states.icloud} flow={driveFlow} />}
      {states && <WebDavCard state={states.webdav} flow={webDavFlow} />}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {`Runs once a day while Dear Later is open, if anything has changed. Your newest ${RETAINED_VERSION_COUNT} backups are kept, in your own storage only.`}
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
