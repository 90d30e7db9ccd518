import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { LETTER_KINDS, LETTER_STATES } from "@/domain/letter";
import type { LetterFilter } from "@/services/letters/listLetters";

function setFilter({ kind, state }: LetterFilter): void {
  router.setParams({ kind: kind ?? undefined, state: state ?? undefined });
}

/** Keeps the filter in the route's `kind` and `state` parameters, so that a link can set it. */
export function useLetterFilter(): [LetterFilter, (filter: LetterFilter) => void] {
  const parameters = useLocalSearchParams();
  const kind = LETTER_KINDS.find((value) => value === parameters.kind) ?? null;
  const state = LETTER_STATES.find((value) => value === parameters.state) ?? null;

  return [useMemo(() => ({ kind, state }), [kind, state]), setFilter];
}
