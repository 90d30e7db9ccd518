import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { MoodTile } from "@/components/MoodTile";
import { SectionLabel } from "@/components/SectionLabel";
import { MOODS } from "@/domain/moods";
import { formatCount } from "@/domain/text";
import type { MoodTotal, YearSummary } from "@/services/entries/summaries";
import { useTheme } from "@/theme/ThemeProvider";
import { MOOD_COLORS, RADII, SPACING } from "@/theme/tokens";

/** Each mood's total and most frequent events. It is also the legend of the year's colours. */
export function MoodTotals({ year }: { year: YearSummary }) {
  const [largestTotal] = year.moodTotals;

  if (!largestTotal) {
    return (
      <Card>
        <AppText color="textSecondary" align="center">
          No check-ins in this year. Each day you check in takes the colour of your mood.
        </AppText>
      </Card>
    );
  }

  return (
    <>
      <SectionLabel>How the year felt</SectionLabel>
      <Card style={styles.card}>
        {year.moodTotals.map((total) => (
          <MoodTotalRow key={total.mood} total={total} maxEntryCount={largestTotal.entryCount} />
        ))}
      </Card>
    </>
  );
}

function MoodTotalRow({ total, maxEntryCount }: { total: MoodTotal; maxEntryCount: number }) {
  const { colors } = useTheme();
  const barStyle = {
    width: `${(100 * total.entryCount) / maxEntryCount}%`,
    backgroundColor: MOOD_COLORS[total.mood],
  } as const;
  const tagText = total.tags.map((tag) => `${tag.name}\u00a0(${tag.entryCount})`).join(", ");

  return (
    <View accessible style={styles.row}>
      <MoodTile mood={total.mood} isSelected />
      <View style={styles.details}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{MOODS[total.mood].name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCount(total.entryCount, "check-in")}
          </AppText>
        </View>
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <View style={[styles.bar, barStyle]} />
        </View>
        {tagText ? (
          <AppText variant="caption" color="textSecondary">{`Often with ${tagText}`}</AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  track: { height: 8, borderRadius: RADII.pill },
  bar: { height: "100%", minWidth: 8, borderRadius: RADII.pill },
});
