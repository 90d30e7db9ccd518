import type { ServiceContext } from "@/services/context";
import { refreshDay } from "@/shell/useDayChange";

import { devClock } from "../devClock";
import type { JournalName } from "../generatedJournal/generateJournal";
import { loadGeneratedJournal } from "../generatedJournal/loadGeneratedJournal";
import { loadSampleData } from "../sampleData/loadSampleData";

/** The dev panel's actions. Browser tests and scripts reach them as the `devTools` global. */
export function createDevTools(context: ServiceContext) {
  return {
    context,
    loadSampleData: () => loadSampleData(context),
    loadGeneratedJournal: (name: JournalName) => loadGeneratedJournal(context, name),
    advanceDays(dayCount: number): Promise<void> {
      devClock.advanceDays(dayCount);
      return refreshDay(context);
    },
    resetClock(): Promise<void> {
      devClock.reset();
      return refreshDay(context);
    },
  };
}
