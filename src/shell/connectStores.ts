import { getCurrentTime } from "@/services/context";
import type { LaunchResult } from "@/services/launch";
import { getSettings } from "@/services/settings/settings";
import { incrementDataRevision } from "@/state/dataRevision";
import { useSettings } from "@/state/settings";
import { useTodayStore } from "@/state/today";

/** Fills the stores and updates them after each commit. Returns the function that stops it. */
export function connectStores({ context, settings }: LaunchResult): () => void {
  useSettings.setState(settings);
  useTodayStore.setState({ today: getCurrentTime(context).today });

  return context.database.subscribe(() => {
    incrementDataRevision();
    getSettings(context).then((stored) => useSettings.setState(stored), console.error);
  });
}
