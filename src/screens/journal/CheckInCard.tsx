import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SettingsRow } from "@/components/SettingsRow";
import type { DayMood } from "@/domain/entry";
import { formatCount } from "@/domain/text";
import { useQuery } from "@/hooks/useQuery";
import { getWeekSummary } from "@/services/entries/summaries";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { QueryErrorNotice } from "./QueryErrorNotice";
import { WeekCard } from "./WeekCard";
import { WeekColumns } from "./WeekColumns";
import { WeekStrip } from "./WeekStrip";

function getStatusText(dayMood: DayMood | undefined): { title: string; status: string } {
  if (!dayMood) return { title: "How is today?", status: "You have not checked in yet" };
  return {
    title: `You feel ${dayMood.mood} today`,
    status: `${formatCount(dayMood.entryCount, "check-in")} so far`,
  };
}

/** Today's check-in status, with the last seven days once the journal has an entry. */
export function CheckInCard() {
  const today = useToday();
  const { data: week, error, retry } = useQuery(getWeekSummary);

  if (error) return <QueryErrorNotice error={error} onRetry={retry} />;
  if (!week) return null;

  const { title, status } = getStatusText(week.moodsByDate[today]);
  if (week.isJournalEmpty) {
    return (
      <Card style={styles.compactCard}>
        <SettingsRow
          icon="happy-outline"
          title={title}
          status={status}
          onPress={() => router.push("/check-in")}
        />
      </Card>
    );
  }

  return (
    <WeekCard style={styles.card}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {status}
        </AppText>
      </View>
      <WeekColumns>
        <WeekStrip week={week} today={today} />
      </WeekColumns>
    </WeekCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: 14 },
  compactCard: { paddingVertical: SPACING.xs },
});
