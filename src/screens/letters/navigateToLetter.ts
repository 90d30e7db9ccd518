import { router } from "expo-router";

import type { LetterSummary } from "@/domain/letter";

/** Opens a draft in Compose, and any other letter on its own screen. */
export function navigateToLetter({ id, state }: Pick<LetterSummary, "id" | "state">): void {
  if (state === "draft") router.push({ pathname: "/compose", params: { id } });
  else router.push({ pathname: "/letter/[id]", params: { id } });
}
