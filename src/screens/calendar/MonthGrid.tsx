import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { addToDate, formatDate, getDateRange, getWeekdayIndex } from "@/domain/dates";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import { DayCell, DayCellContext, type DayCellData } from "./DayCell";
import { PeriodNavigator } from "./PeriodNavigator";
import { DAYS_PER_WEEK, getDefaultDate } from "./periods";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

export function MonthGrid(props: DayCellData) {
  const { date, today, onSelectDate } = props;
  const { firstWeekdayIndex } = useAdapters().system.getLocaleSettings();
  const weekStart = addToDate(date, firstWeekdayIndex - getWeekdayIndex(date), "day");

  function stepMonth(direction: -1 | 1): void {
    onSelectDate(getDefaultDate(addToDate(date, direction, "month"), "month", today));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.navigator}>
        <PeriodNavigator unit="month" date={date} today={today} onSelectDate={onSelectDate} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {range(DAYS_PER_WEEK).map((dayIndex) => (
          <AppText
            key={dayIndex}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(addToDate(weekStart, dayIndex, "day"), "shortWeekday").charAt(0)}
          </AppText>
        ))}
      </View>
      <DayCellContext value={props}>
        <Calendar
          testID="month"
          initialDate={getDateRange(date, "month").start}
          firstDay={firstWeekdayIndex}
          hideExtraDays
          dayComponent={DayCell}
          // A swipe calls the built-in header's arrow handlers, so it is hidden and not replaced.
          enableSwipeMonths
          headerStyle={styles.hidden}
          onPressArrowLeft={() => stepMonth(-1)}
          onPressArrowRight={() => stepMonth(1)}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </DayCellContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  navigator: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1 },
  hidden: { display: "none" },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
