import { useState } from "react";

import { SettingsRow } from "@/components/SettingsRow";

import { TargetCard, type TargetProps } from "./TargetCard";
import { WebDavSheet } from "./WebDavSheet";

export function WebDavCard({ state, flow, isPrimary }: TargetProps) {
  const [isFormVisible, setIsFormVisible] = useState(false);

  return (
    <>
      <TargetCard
        state={state}
        flow={flow}
        isPrimary={isPrimary}
        renderHeader={(statusProps) => (
          <SettingsRow
            icon="server-outline"
            title="WebDAV server"
            {...statusProps}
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
