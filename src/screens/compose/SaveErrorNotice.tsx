import { useStore } from "zustand";

import { Notice } from "@/components/Notice";
import { getErrorMessage } from "@/domain/errors";

import type { DraftStore } from "./draftStore";

export function SaveErrorNotice({ store }: { store: DraftStore }) {
  const saveError = useStore(store, (state) => state.saveError);
  if (!saveError) return null;

  return (
    <Notice tone="error" title="Your draft isn’t saved" message={getErrorMessage(saveError)} />
  );
}
