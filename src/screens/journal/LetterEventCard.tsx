import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Envelope } from "@/components/Envelope";
import type { LetterSummary } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import { SPACING } from "@/theme/tokens";

interface LetterEventCardProps {
  letter: LetterSummary;
  caption: string;
  /** Replaces the default action, which opens the letter above the current screen. */
  onPress?: () => void;
}

export function LetterEventCard({ letter, caption, onPress }: LetterEventCardProps) {
  const title = getLetterTitle(letter);
  const openLetter = () => router.push({ pathname: "/letter/[id]", params: { id: letter.id } });

  return (
    <Card label={`${title}, ${caption}`} onPress={onPress ?? openLetter} style={styles.card}>
      <Envelope kind={letter.kind} state={letter.state} width={52} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
