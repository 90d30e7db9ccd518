import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import type { LetterState } from "@/domain/letter";
import { COMPACT_WIDTH } from "@/theme/tokens";

/** The caption under a letter's title, in the accent colour while the letter is unread. */
export function LetterStatus({ state, text }: { state: LetterState; text: string }) {
  const isUnread = state === "unlocked";
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  return (
    <AppText
      variant={isUnread ? "captionStrong" : "caption"}
      color={isUnread ? "accent" : "textSecondary"}
      style={isCompact && styles.compact}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // "Opens on 2030-08-08" then fits a wall column at a width of 320, with no break at a hyphen.
  compact: { letterSpacing: -0.35 },
});
