import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Envelope } from "@/components/Envelope";
import { PressableScale } from "@/components/PressableScale";
import type { LetterSummary } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { LetterStatus } from "./LetterStatus";
import { navigateToLetter } from "./navigateToLetter";

interface WallEnvelopeProps {
  letter: LetterSummary;
  caption: string;
  width: number;
}

export function WallEnvelope({ letter, caption, width }: WallEnvelopeProps) {
  const isLargeText = useIsLargeText();
  const title = getLetterTitle(letter);

  return (
    <PressableScale
      role="button"
      label={`${title}, ${caption}`}
      onPress={() => navigateToLetter(letter)}
    >
      <Envelope kind={letter.kind} state={letter.state} width={width} reservesFlapSpace />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={isLargeText ? 3 : 2}>
          {title}
        </AppText>
        <LetterStatus state={letter.state} text={caption} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: SPACING.sm },
});
