import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { MAX_LETTER_BODY_LENGTH } from "@/domain/limits";
import { formatCount } from "@/domain/text";

import type { DraftStore } from "./draftStore";

const MIN_VISIBLE_LENGTH = MAX_LETTER_BODY_LENGTH * 0.9;

/** Shows the room left once the body nears its limit. Formatting counts, as it is stored too. */
export function BodyCounter({ store }: { store: DraftStore }) {
  const remainingCount = useStore(store, ({ draft }) =>
    draft.body.length < MIN_VISIBLE_LENGTH ? null : MAX_LETTER_BODY_LENGTH - draft.body.length,
  );
  if (remainingCount === null) return null;

  const count = formatCount(Math.abs(remainingCount), "character");
  return (
    <AppText
      variant="caption"
      align="center"
      color={remainingCount < 0 ? "danger" : "textSecondary"}
    >
      {remainingCount < 0 ? `${count} too long to seal` : `${count} left`}
    </AppText>
  );
}
