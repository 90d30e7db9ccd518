import { SegmentedControl } from "@/components/SegmentedControl";
import type { Settings } from "@/domain/settings";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { updateSettings } from "@/services/settings/settings";
import { useSettings } from "@/state/settings";

const OPTIONS = [
  { value: "system", label: "System", icon: "phone-portrait-outline" },
  { value: "light", label: "Light", icon: "sunny-outline" },
  { value: "dark", label: "Dark", icon: "moon-outline" },
] as const;

export function AppearanceControl() {
  const context = useServiceContext();
  const appearance = useSettings((settings) => settings.appearance);
  const change = useAction((value: Settings["appearance"]) =>
    updateSettings(context, { appearance: value }),
  );

  return (
    <SegmentedControl
      label="Appearance"
      options={OPTIONS}
      value={appearance}
      onChange={change.run}
    />
  );
}
