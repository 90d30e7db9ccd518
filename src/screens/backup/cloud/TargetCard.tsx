import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FooterActions } from "@/components/FooterActions";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { SettingsRow } from "@/components/SettingsRow";
import { MAX_CELLULAR_BACKUP_BYTES, type TargetState } from "@/domain/cloud/targetState";
import { formatByteSize, formatCount } from "@/domain/text";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { useToday } from "@/state/today";
import { SPACING, type ColorToken } from "@/theme/tokens";

import { formatTargetStatus } from "./targetLabels";
import type { TargetFlow } from "./useTargetFlow";

const ENCRYPTION_ROWS = {
  encrypted: { icon: "lock-closed-outline", status: "On · View recovery key" },
  plain: { icon: "lock-open-outline", status: "Off · Backups can be read" },
  undecided: {
    icon: "lock-closed-outline",
    status: "Choose this to start backing up",
    statusColor: "accent",
  },
} as const;

export interface TargetProps {
  state: TargetState;
  flow: TargetFlow;
  /** Whether this card holds the screen's one primary button. */
  isPrimary: boolean;
}

interface TargetCardProps extends TargetProps {
  renderHeader(statusProps: { status: string; statusColor: ColorToken | undefined }): ReactNode;
  /** Shown below the header while the target is enabled. */
  extraRow?: ReactNode;
}

export function TargetCard({ state, flow, isPrimary, renderHeader, extraRow }: TargetCardProps) {
  const { labels } = flow;
  const status = formatTargetStatus(state, labels, useToday(), useTimeFormatter());

  return (
    <RowGroup>
      {renderHeader({ status, statusColor: state.lastStatus === "failed" ? "danger" : undefined })}
      {state.isEnabled && extraRow}
      {state.isEnabled && (
        <SettingsRow
          title="Encryption"
          {...ENCRYPTION_ROWS[state.encryption ?? "undecided"]}
          onPress={flow.changeEncryption}
        />
      )}
      {state.isEnabled && (
        <View style={styles.actions}>
          <TargetNotices state={state} />
          <FooterActions>
            <Button
              label="Restore"
              accessibilityLabel={`Restore from ${labels.destination}`}
              variant="secondary"
              onPress={flow.restore}
            />
            <Button
              label="Back up now"
              accessibilityLabel={`Back up now to ${labels.destination}`}
              variant={isPrimary ? "primary" : "secondary"}
              onPress={flow.backUpNow}
            />
          </FooterActions>
        </View>
      )}
    </RowGroup>
  );
}

function TargetNotices({ state }: { state: TargetState }) {
  return (
    <>
      {state.isWaitingForWifi && (
        <Notice
          title="Waiting for Wi-Fi"
          message={`This backup is over ${formatByteSize(MAX_CELLULAR_BACKUP_BYTES)}. To use mobile data anyway, tap Back up now.`}
        />
      )}
      {state.isOnDevice && (
        <Notice
          tone="warning"
          title="This folder is on your phone"
          message="If you lose the phone, you lose these backups too, unless another app syncs the folder."
        />
      )}
      {state.missingMediaCount > 0 && (
        <Notice
          tone="warning"
          title="Some files were missing"
          message={`${formatCount(state.missingMediaCount, "attachment")} couldn’t be found on this phone. Everything else was backed up.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, paddingVertical: SPACING.md },
});
