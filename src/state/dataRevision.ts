import { create } from "zustand";

/** Increases after each commit and each change of day. Queries run again when it does. */
export const dataRevisionStore = create(() => ({ revision: 0 }));

export function incrementDataRevision(): void {
  dataRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
