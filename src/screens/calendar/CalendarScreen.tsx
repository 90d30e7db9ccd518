import { router, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { formatPeriod, getDefaultDate, type PeriodUnit } from "@/domain/calendar";
import { getDateRange, localDateSchema, type LocalDate } from "@/domain/dates";
import { formatCount } from "@/domain/text";
import { useQuery } from "@/hooks/useQuery";
import type { ServiceContext } from "@/services/context";
import { getEntryCount } from "@/services/entries/summaries";
import { useToday } from "@/state/today";
import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";

import { MonthView } from "./MonthView";
import { YearView } from "./YearView";

const UNIT_OPTIONS = [
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
] as const;

function formatEntryCount(entryCount: number): string {
  return entryCount === 0 ? "No check-ins" : formatCount(entryCount, "check-in");
}

/** The `date` parameter is the selected day, and `unit` is the view, so other screens can link. */
export function CalendarScreen() {
  const today = useToday();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const params = useLocalSearchParams<{ date?: string; unit?: string }>();
  const date = localDateSchema.safeParse(params.date).data ?? today;
  const unit: PeriodUnit = params.unit === "year" ? "year" : "month";
  const { start } = getDateRange(date, unit);
  const { data: entryCount } = useQuery(
    useCallback((context: ServiceContext) => getEntryCount(context, start, unit), [start, unit]),
  );

  const isCurrentPeriod = start === getDateRange(today, unit).start;
  const periodText = isCurrentPeriod && !isCompact ? ` this ${unit}` : "";
  const countText = entryCount !== undefined && formatEntryCount(entryCount);
  const viewProps = { date, today, onSelectDate: selectDate };

  function selectDate(selectedDate: LocalDate): void {
    // Today is the absence of the parameter, so that its selection advances at midnight.
    router.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  function openMonth(month: LocalDate): void {
    selectDate(getDefaultDate(month, "month", today));
    router.setParams({ unit: "month" });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="menu"
          overline={countText ? `${countText}${periodText}` : formatPeriod(date, unit)}
          title="Calendar"
          trailing={
            <IconButton
              icon="add"
              variant="primary"
              label="New check-in"
              onPress={() =>
                router.push({
                  pathname: "/check-in",
                  params: unit === "month" && date < today ? { date } : {},
                })
              }
            />
          }
        />
      }
    >
      <View style={styles.unitControl}>
        <SegmentedControl
          label="Calendar view"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(selectedUnit) => router.setParams({ unit: selectedUnit })}
        />
      </View>
      {unit === "month" ? (
        <MonthView {...viewProps} />
      ) : (
        <YearView {...viewProps} onOpenMonth={openMonth} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitControl: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
