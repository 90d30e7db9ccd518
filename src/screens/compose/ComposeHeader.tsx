import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ScreenHeader } from "@/components/ScreenHeader";

import type { DraftState, DraftStore } from "./draftStore";

function getSaveStatus({ saveError, isDirty, isStored }: DraftState): string {
  if (saveError) return "Not saved";
  if (!isStored) return "To future me";
  return isDirty ? "Saving…" : "Draft saved";
}

interface ComposeHeaderProps {
  store: DraftStore;
  title: string | undefined;
  trailing: ReactNode;
}

export function ComposeHeader({ store, title, trailing }: ComposeHeaderProps) {
  const saveStatus = useStore(store, getSaveStatus);

  return <ScreenHeader leading="close" overline={saveStatus} title={title} trailing={trailing} />;
}
