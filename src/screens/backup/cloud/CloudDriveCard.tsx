import { SettingsRow } from "@/components/SettingsRow";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { connectCloudDrive, disconnectCloudDrive } from "@/services/cloud/connectTarget";

import { TargetCard, type TargetProps } from "./TargetCard";

export function CloudDriveCard({ state, flow, isPrimary }: TargetProps) {
  const context = useServiceContext();

  const toggle = useAction(async (isEnabled: boolean) => {
    if (!isEnabled) return disconnectCloudDrive(context);
    const connection = await connectCloudDrive(context);
    if (connection) void flow.finishSetup(connection);
  });

  return (
    <TargetCard
      state={state}
      flow={flow}
      isPrimary={isPrimary}
      renderHeader={(statusProps) => (
        <SettingsRow
          icon="cloud-outline"
          title="Cloud drive"
          {...statusProps}
          isBusy={toggle.isRunning}
          toggle={{ value: state.isEnabled, onChange: toggle.run }}
        />
      )}
      extraRow={
        context.cloudDrive.provider === "directory" && (
          <SettingsRow
            icon="folder-outline"
            title="Backup folder"
            status="Choose another folder"
            onPress={() => toggle.run(true)}
          />
        )
      }
    />
  );
}
