import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Envelope } from "@/components/Envelope";
import { PressableScale } from "@/components/PressableScale";
import type { LetterSummary } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import { SIZES, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { LetterStatus } from "./LetterStatus";
import { navigateToLetter } from "./navigateToLetter";

const THUMBNAIL_WIDTH = 46;

interface LetterRowProps {
  letter: LetterSummary;
  caption: string;
  /** Short text at the end of the row. */
  detail?: string | undefined;
  /** Marks the letter that is on screen. Its row is not a button. */
  isCurrent?: boolean;
}

/** A row that opens `letter`. It has no surface: render it in a `RowGroup`. */
export function LetterRow({ letter, caption, detail, isCurrent = false }: LetterRowProps) {
  const isLargeText = useIsLargeText();
  const title = getLetterTitle(letter);
  const detailText = detail ? (
    <AppText variant="caption" color="textSecondary">
      {detail}
    </AppText>
  ) : null;

  const content = (
    <>
      <Envelope kind={letter.kind} state={letter.state} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <LetterStatus state={letter.state} text={caption} />
        {isLargeText && detailText}
      </View>
      {!isLargeText && detailText}
    </>
  );

  if (isCurrent) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <PressableScale
      role="button"
      label={[title, caption, detail].filter(Boolean).join(", ")}
      onPress={() => navigateToLetter(letter)}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
