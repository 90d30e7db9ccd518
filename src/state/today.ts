import { create } from "zustand";

import type { LocalDate } from "@/domain/dates";

/** Set at launch, before any screen renders. */
export const useTodayStore = create<{ today: LocalDate }>(() => ({ today: "" }));

/** Returns the current local day, and renders again when it changes. */
export function useToday(): LocalDate {
  return useTodayStore((state) => state.today);
}
