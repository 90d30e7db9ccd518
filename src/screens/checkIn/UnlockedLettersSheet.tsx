import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Envelope } from "@/components/Envelope";
import { FooterActions } from "@/components/FooterActions";
import { Sheet } from "@/components/overlay/Sheet";
import type { LetterSummary } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import { formatLetterAge } from "@/domain/relativeDates";
import { formatCount } from "@/domain/text";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { LetterEventCard } from "../journal/LetterEventCard";

const MAX_LISTED_LETTER_COUNT = 10;

interface UnlockedLettersSheetProps {
  letters: LetterSummary[];
  onClose(): void;
}

/** Announces the letters that a check-in unlocked. Opening one replaces the form with the reader. */
export function UnlockedLettersSheet({ letters, onClose }: UnlockedLettersSheetProps) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  // The form stays mounted during its exit transition, and the sheet must not.
  const [isDismissed, setIsDismissed] = useState(false);
  const [firstLetter] = letters;
  if (!firstLetter) return null;
  const isSingle = letters.length === 1;
  const formatAge = (letter: LetterSummary) => formatLetterAge(letter.sealedDate ?? today, today);

  function closeSheet(): void {
    setIsDismissed(true);
    onClose();
  }

  function openLetter({ id }: LetterSummary): void {
    setIsDismissed(true);
    router.replace({ pathname: "/letter/[id]", params: { id } });
  }

  return (
    <Sheet
      visible={!isDismissed}
      onClose={closeSheet}
      title={
        isSingle ? "A letter has opened" : `${formatCount(letters.length, "letter")} have opened`
      }
      footer={
        <FooterActions>
          <Button label="Later" variant="secondary" onPress={closeSheet} />
          <Button
            label={isSingle ? "Read now" : "Read the first"}
            onPress={() => openLetter(firstLetter)}
          />
        </FooterActions>
      }
    >
      {isSingle ? (
        <View style={styles.singleLetter}>
          <Envelope kind="mood" state="unlocked" width={isLargeText ? 96 : 168} />
          <AppText variant="paperTitle" align="center" style={styles.title}>
            {getLetterTitle(firstLetter)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatAge(firstLetter)}
          </AppText>
        </View>
      ) : (
        letters
          .slice(0, MAX_LISTED_LETTER_COUNT)
          .map((letter) => (
            <LetterEventCard
              key={letter.id}
              letter={letter}
              caption={formatAge(letter)}
              onPress={() => openLetter(letter)}
            />
          ))
      )}
      {letters.length > MAX_LISTED_LETTER_COUNT && (
        <AppText color="textSecondary" align="center">
          The rest are waiting in Review.
        </AppText>
      )}
      <AppText color="textSecondary" align="center">
        {`Your check-in is saved. You wrote ${isSingle ? "this" : "these"} for a day when you feel ${firstLetter.unlockMood}.`}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  singleLetter: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.md },
  title: { marginTop: SPACING.lg },
});
