import type { Settings } from "@/domain/settings";
import type { ServiceAdapters } from "@/platform/adapters";

import { removePickerFiles } from "./attachments/pickerFiles";
import { createServiceContext, type ServiceContext } from "./context";
import { unlockDueLetters } from "./letters/unlockLetters";
import { getSettings } from "./settings/settings";

export interface LaunchResult {
  context: ServiceContext;
  settings: Settings;
}

/** Does the work that must finish before the first screen. */
export async function launchJournal(adapters: ServiceAdapters): Promise<LaunchResult> {
  const context = await createServiceContext(adapters);
  try {
    const settings = await getSettings(context);
    // A full disk fails this write. The journal must still open, and the day timer retries it.
    await unlockDueLetters(context).catch(console.error);
    await removePickerFiles(context).catch(console.error);
    return { context, settings };
  } catch (error) {
    await context.database.close();
    throw error;
  }
}
