import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { DAYS_PER_WEEK } from "@/domain/calendar";
import { addToDate, formatDate, getDateRange, getWeekdayIndex } from "@/domain/dates";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import { DayCell, DayCellContext, type DayCellData } from "./DayCell";
import { PeriodNavigator } from "./PeriodNavigator";
import { PeriodSwipe } from "./PeriodSwipe";
import { WeekCard } from "../journal/WeekCard";
import { WeekColumns } from "../journal/WeekColumns";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** Replaces the library's header, which has no button roles and no month picker. */
const EmptyHeader = () => null;

export function MonthGrid(props: DayCellData) {
  const { date } = props;
  const { firstWeekdayIndex } = useAdapters().system.getLocaleSettings();
  const weekStart = addToDate(date, firstWeekdayIndex - getWeekdayIndex(date), "day");

  return (
    <WeekCard style={styles.card}>
      <View style={styles.navigator}>
        <PeriodNavigator {...props} unit="month" />
      </View>
      <WeekColumns>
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
          <PeriodSwipe {...props} unit="month">
            <Calendar
              initialDate={getDateRange(date, "month").start}
              firstDay={firstWeekdayIndex}
              hideExtraDays
              dayComponent={DayCell}
              customHeader={EmptyHeader}
              theme={CALENDAR_THEME}
              style={styles.calendar}
            />
          </PeriodSwipe>
        </DayCellContext>
      </WeekColumns>
    </WeekCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  navigator: { marginHorizontal: -6 },
  weekdays: { flexDirection: "row", marginBottom: SPACING.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
