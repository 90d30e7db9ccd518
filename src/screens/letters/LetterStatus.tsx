import { AppText } from "@/components/AppText";
import type { LetterState } from "@/domain/letter";

/** The caption under a letter's title, in the accent colour while the letter is unread. */
export function LetterStatus({ state, text }: { state: LetterState; text: string }) {
  const isUnread = state === "unlocked";

  return (
    <AppText
      variant={isUnread ? "captionStrong" : "caption"}
      color={isUnread ? "accent" : "textSecondary"}
    >
      {text}
    </AppText>
  );
}
