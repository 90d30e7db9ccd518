import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Envelope } from "@/components/Envelope";
import { PressableScale } from "@/components/PressableScale";
import type { LetterSummary } from "@/domain/letter";
import type { HomeSummary } from "@/services/letters/homeSummary";
import { useToday } from "@/state/today";
import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { getHeroText } from "./heroText";
import { navigateToLetter } from "../letters/navigateToLetter";

interface HomeHeroProps {
  letter: LetterSummary;
  counts: HomeSummary["counts"];
}

export function HomeHero({ letter, counts }: HomeHeroProps) {
  const { overline, title, caption } = getHeroText(letter, useToday());
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  return (
    <Card style={styles.card}>
      <PressableScale
        role="button"
        label={`${overline}: ${title}, ${caption}`}
        onPress={() => navigateToLetter(letter)}
        style={isLargeText ? styles.stackedLetter : styles.letter}
      >
        <View style={[styles.text, !isLargeText && styles.fill]}>
          <AppText
            variant="overline"
            color={letter.state === "unlocked" ? "accent" : "textSecondary"}
          >
            {overline}
          </AppText>
          <AppText variant={isCompact ? "heading" : "headline"} numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
        <Envelope kind={letter.kind} state={letter.state} width={isCompact ? 84 : 104} />
      </PressableScale>
      <Divider />
      <View style={isLargeText ? styles.stackedCounts : styles.counts}>
        <LetterCount
          count={counts.sealed}
          label="sealed"
          onPress={() => router.navigate("/letters?state=sealed")}
        />
        <Divider isVertical={!isLargeText} />
        <LetterCount
          count={counts.unlocked}
          label="unlocked, unread"
          onPress={() => router.navigate("/review")}
        />
      </View>
    </Card>
  );
}

interface LetterCountProps {
  count: number;
  label: string;
  onPress: () => void;
}

function LetterCount({ count, label, onPress }: LetterCountProps) {
  const isLargeText = useIsLargeText();

  return (
    <PressableScale
      role="button"
      label={`${count} ${label}`}
      onPress={onPress}
      style={!isLargeText && styles.fill}
    >
      <AppText variant="heading" role="none">
        {count.toLocaleString("en-US")}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 14 },
  letter: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  stackedLetter: { flexDirection: "column-reverse", gap: SPACING.md },
  text: { gap: 5 },
  counts: { flexDirection: "row", gap: SPACING.md },
  stackedCounts: { gap: SPACING.md },
  fill: { flex: 1 },
});
