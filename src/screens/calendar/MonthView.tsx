import { router } from "expo-router";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { PagedList } from "@/components/PagedList";
import { formatDate, formatDayAndMonth, getDateRange, type LocalDate } from "@/domain/dates";
import type { PageRequest } from "@/domain/page";
import { formatTimeUntil } from "@/domain/relativeDates";
import type { TimelineCursor } from "@/domain/timeline";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getDayPage } from "@/services/entries/readEntries";
import { getLettersOpeningOn, getMonthSummary } from "@/services/entries/summaries";
import { SPACING } from "@/theme/tokens";

import { MonthGrid } from "./MonthGrid";
import type { DateSelection } from "./PeriodNavigator";
import { EntryCard } from "../journal/EntryCard";
import { LetterEventCard } from "../journal/LetterEventCard";
import { QueryErrorNotice } from "../journal/QueryErrorNotice";

/** The month's grid, above the letters and entries of the selected day. */
export function MonthView(selection: DateSelection) {
  const { date, today } = selection;
  const { start } = getDateRange(date, "month");
  const month = useQuery(
    useCallback((context: ServiceContext) => getMonthSummary(context, start), [start]),
  );
  const letters = useQuery(
    useCallback((context: ServiceContext) => getLettersOpeningOn(context, date), [date]),
  );
  const entries = usePagedQuery(
    useCallback(
      (context: ServiceContext, request: PageRequest<TimelineCursor>) =>
        getDayPage(context, date, request),
      [date],
    ),
  );
  const error = month.error ?? letters.error;
  const letterCount = month.data?.letterCountsByDate[date] ?? 0;
  const unlistedLetterCount = letters.data ? letterCount - letters.data.length : 0;

  return (
    <PagedList
      query={entries}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <EntryCard entry={item.entry} />}
      header={
        <>
          {error && <QueryErrorNotice error={error} onRetry={month.retry} />}
          <MonthGrid {...selection} summary={month.data} />
          <View style={styles.dayHeading}>
            <AppText variant="heading">{formatDayAndMonth(date, today)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {date === today ? "Today" : formatDate(date, "weekday")}
            </AppText>
          </View>
          {letters.data?.map((letter) => (
            <LetterEventCard
              key={letter.id}
              letter={letter}
              caption={`Opens ${formatTimeUntil(date, today)}`}
            />
          ))}
          {unlistedLetterCount > 0 && (
            <AppText color="textSecondary" align="center">
              {`And ${unlistedLetterCount} more in Letters`}
            </AppText>
          )}
        </>
      }
      empty={letterCount > 0 ? <View /> : <EmptyDay date={date} today={today} />}
    />
  );
}

function EmptyDay({ date, today }: { date: LocalDate; today: LocalDate }) {
  const isFuture = date > today;

  return (
    <Card style={styles.emptyDay}>
      <AppText color="textSecondary" align="center">
        {isFuture ? "No letter opens on this day." : "No check-in on this day."}
      </AppText>
      {isFuture ? (
        <Button
          label="Write letter"
          variant="secondary"
          onPress={() => router.push({ pathname: "/compose", params: { unlockDate: date } })}
        />
      ) : (
        <Button
          label="Add a check-in"
          variant="secondary"
          onPress={() => router.push({ pathname: "/check-in", params: { date } })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dayHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  emptyDay: { gap: SPACING.md },
});
