import { useState } from "react";

import { SettingsRow } from "@/components/SettingsRow";

import { TargetCard, type TargetProps } from "./TargetCard";
import { WebDavSheet } from "./WebDavSheet";

export function WebDavCard({ state, flow }: TargetProps) {
  const [isFormVisible, setIsFormVisible] = useState(false);

  return (
    <>
      <TargetCard
        state={state}
        flow={flow}
        renderHeader={(status) => (
          <SettingsRow
            icon="server-outline"
            title="WebDAV server"
            status={status}
            statusColor={!state.isEnabled && state.lastStatus === "failed" ? "danger" : undefined}
            onPress={() => setIsFormVisible(true)}
          />
        )}
      />
      <WebDavSheet
        visible={isFormVisible}
        state={state}
        onClose={() => setIsFormVisible(false)}
        onConnected={flow.finishSetup}
      />
    </>
  );
}
