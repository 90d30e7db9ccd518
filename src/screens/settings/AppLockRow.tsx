import { useCallback } from "react";

import { SettingsRow } from "@/components/SettingsRow";
import { AppError } from "@/domain/errors";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import { updateSettings } from "@/services/settings/settings";
import { useSettings } from "@/state/settings";

export function AppLockRow() {
  const context = useServiceContext();
  const { authenticator } = useAdapters();
  const isOn = useSettings((settings) => settings.appLockOn);
  const hasPasscode = useQuery(useCallback(() => authenticator.hasPasscode(), [authenticator]));
  const lacksPasscode = hasPasscode.data === false;

  const change = useAction(async (appLockOn: boolean) => {
    const result = await authenticator.authenticate(`Turn app lock ${appLockOn ? "on" : "off"}`);
    if (result === "cancelled") return;
    if (result === "noPasscode" && appLockOn) {
      throw new AppError("LOCK_NO_PASSCODE", "appLockOn true requires a device passcode");
    }
    await updateSettings(context, { appLockOn });
  });

  function getStatus(): string {
    if (lacksPasscode) return "Needs a passcode on this phone";
    return isOn ? "Locks after a minute away" : "Face, fingerprint or passcode";
  }

  return (
    <SettingsRow
      icon="lock-closed-outline"
      title="App lock"
      status={getStatus()}
      statusColor={isOn && lacksPasscode ? "warning" : undefined}
      toggle={{ value: isOn, onChange: change.run }}
    />
  );
}
