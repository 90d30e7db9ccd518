import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { MoodTile } from "@/components/MoodTile";
import { formatDate } from "@/domain/dates";
import type { LetterSummary } from "@/domain/letter";
import { formatTimeUntil } from "@/domain/relativeDates";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

/** Spells out the condition of a sealed letter. */
export function ConditionCard({ letter }: { letter: LetterSummary }) {
  const today = useToday();
  const { unlockDate, unlockMood, goalText, sealedDate } = letter;

  if (unlockDate) {
    return (
      <ConditionRow
        tile={<IconTile icon="calendar-outline" />}
        label={`Arrives ${formatTimeUntil(unlockDate, today)}`}
        value={formatDate(unlockDate, "full")}
      />
    );
  }

  if (unlockMood) {
    const canUnlockToday = sealedDate !== null && today > sealedDate;
    return (
      <ConditionRow
        tile={<MoodTile mood={unlockMood} />}
        label={canUnlockToday ? "To unlock it" : "From tomorrow on"}
        value={`Check in feeling ${unlockMood}`}
      />
    );
  }

  return (
    <ConditionRow tile={<IconTile icon="flag-outline" />} label="Your goal" value={goalText} />
  );
}

interface ConditionRowProps {
  tile: ReactNode;
  label: string;
  value: string | null;
}

function ConditionRow({ tile, label, value }: ConditionRowProps) {
  return (
    <Card style={styles.card}>
      {tile}
      <View accessible style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: SPACING.lg },
  text: { flex: 1 },
});
