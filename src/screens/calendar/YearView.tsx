import range from "lodash/range";
import { useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { MONTHS_PER_YEAR } from "@/domain/calendar";
import { addToDate, getDateRange, type LocalDate } from "@/domain/dates";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getYearSummary } from "@/services/entries/summaries";
import { SPACING } from "@/theme/tokens";

import { MonthThumbnail } from "./MonthThumbnail";
import { MoodTotals } from "./MoodTotals";
import { PeriodNavigator, type DateSelection } from "./PeriodNavigator";
import { PeriodSwipe } from "./PeriodSwipe";

interface YearViewProps extends DateSelection {
  onOpenMonth(start: LocalDate): void;
}

export function YearView({ onOpenMonth, ...selection }: YearViewProps) {
  const insets = useSafeAreaInsets();
  const { start } = getDateRange(selection.date, "year");
  const query = useQuery(
    useCallback((context: ServiceContext) => getYearSummary(context, start), [start]),
  );
  const monthStarts = range(MONTHS_PER_YEAR).map((index) => addToDate(start, index, "month"));

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <Card style={styles.card}>
        <PeriodNavigator {...selection} unit="year" />
        <PeriodSwipe {...selection} unit="year">
          <View style={styles.months}>
            {monthStarts.map((monthStart) => (
              <MonthThumbnail
                key={monthStart}
                start={monthStart}
                today={selection.today}
                moodsByDate={query.data?.moodsByDate ?? {}}
                onPress={() => onOpenMonth(monthStart)}
              />
            ))}
          </View>
        </PeriodSwipe>
      </Card>
      <QueryView query={query}>{(year) => <MoodTotals year={year} />}</QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  card: { gap: SPACING.sm, padding: SPACING.md },
  months: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
});
