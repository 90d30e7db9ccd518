import { router } from "expo-router";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { MoodTile } from "@/components/MoodTile";
import { PressableScale } from "@/components/PressableScale";
import { SectionLabel } from "@/components/SectionLabel";
import { formatDate, getDateDifference, type LocalDate } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { MOODS } from "@/domain/moods";
import { formatCount } from "@/domain/text";
import { useQuery } from "@/hooks/useQuery";
import { getEntriesOnThisDay } from "@/services/entries/summaries";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { QueryErrorNotice } from "./QueryErrorNotice";

/** Today's entries from earlier years. Renders nothing when there are none. */
export function OnThisDayCard() {
  const today = useToday();
  const { data: entries, error, retry } = useQuery(getEntriesOnThisDay);

  if (error) return <QueryErrorNotice title="On this day" error={error} onRetry={retry} />;
  if (!entries?.length) return null;

  return (
    <>
      <SectionLabel>On this day</SectionLabel>
      <Card style={styles.card}>
        {entries.map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <EarlierEntryRow entry={entry} today={today} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function EarlierEntryRow({ entry, today }: { entry: Entry; today: LocalDate }) {
  const yearCount = getDateDifference(entry.date, today, "year");
  const title = `${MOODS[entry.mood].name}, ${formatCount(yearCount, "year")} ago`;
  const tagText = entry.tags.map((tag) => tag.name).join(" · ");
  const summary = entry.note.trim() || tagText || formatDate(entry.date, "full");

  return (
    <PressableScale
      role="button"
      label={`${title}. ${summary}`}
      accessibilityHint="Shows this day in the calendar"
      onPress={() =>
        router.navigate({ pathname: "/calendar", params: { date: entry.date, unit: "month" } })
      }
      style={styles.row}
    >
      <MoodTile mood={entry.mood} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
