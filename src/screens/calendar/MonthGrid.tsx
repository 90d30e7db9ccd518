import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { addToDate, formatDate, getDateRange, getWeekdayIndex } from "@/domain/dates";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import { DayCell, DayCellContext, type DayCellData } from "./DayCell";
import { PeriodNavigator } from "./PeriodNavigator";
import { DAYS_PER_WEEK, getDefaultDate } from "./periods";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

/** Replaces the library's header, which has no button roles and no month picker. */
const EmptyHeader = () => null;

export function MonthGrid(props: DayCellData) {
  const { date, today, onSelectDate } = props;
  const { firstWeekdayIndex } = useAdapters().system.getLocaleSettings();
  const weekStart = addToDate(date, firstWeekdayIndex - getWeekdayIndex(date), "day");

  // The library's `enableSwipeMonths` also captures vertical drags, which blocks the list's scroll.
  const swipe = Gesture.Pan()
    .withTestId("monthSwipe")
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const adjacentMonth = addToDate(date, -Math.sign(translationX), "month");
      onSelectDate(getDefaultDate(adjacentMonth, "month", today));
    });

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
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false}>
            <Calendar
              initialDate={getDateRange(date, "month").start}
              firstDay={firstWeekdayIndex}
              hideExtraDays
              dayComponent={DayCell}
              customHeader={EmptyHeader}
              theme={CALENDAR_THEME}
              style={styles.calendar}
            />
          </View>
        </GestureDetector>
      </DayCellContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  navigator: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
