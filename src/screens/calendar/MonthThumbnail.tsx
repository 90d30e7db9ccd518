import countBy from "lodash/countBy";
import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { PressableScale } from "@/components/PressableScale";
import { DAYS_PER_WEEK } from "@/domain/calendar";
import {
  addToDate,
  formatDate,
  getDateDifference,
  getDateRange,
  getWeekdayIndex,
  type LocalDate,
} from "@/domain/dates";
import { formatCount } from "@/domain/text";
import { useAdapters } from "@/platform/AdaptersContext";
import type { MoodsByDate } from "@/services/entries/summaries";
import { useTheme } from "@/theme/ThemeProvider";
import { MOOD_COLORS, SPACING } from "@/theme/tokens";

const MAX_WEEK_COUNT = 6;
/** In viewBox units. */
const CELL_SIZE = 14;
const CELL_INSET = 1;
const FUTURE_DAY_OPACITY = 0.5;

interface MonthThumbnailProps {
  start: LocalDate;
  today: LocalDate;
  moodsByDate: MoodsByDate;
  onPress(): void;
}

/** A month with each day in its mood's colour. Its label has the day count of each mood. */
export function MonthThumbnail({ start, today, moodsByDate, onPress }: MonthThumbnailProps) {
  const { colors } = useTheme();
  const { firstWeekdayIndex } = useAdapters().system.getLocaleSettings();
  const firstCellIndex =
    (getWeekdayIndex(start) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDateDifference(start, getDateRange(start, "month").end, "day") + 1;
  const dates = range(dayCount).map((dayIndex) => addToDate(start, dayIndex, "day"));

  const dayCountsByMood = countBy(dates.flatMap((date) => moodsByDate[date]?.mood ?? []));
  const moodText = Object.entries(dayCountsByMood)
    .map(([mood, count]) => formatCount(count, `${mood} day`))
    .join(", ");

  return (
    <PressableScale
      role="button"
      label={`${formatDate(start, "monthYear")}, ${moodText || "no check-ins"}`}
      onPress={onPress}
      style={styles.month}
    >
      <AppText
        variant="captionStrong"
        color={dates.includes(today) ? "accent" : "textSecondary"}
        numberOfLines={1}
      >
        {formatDate(start, "shortMonth")}
      </AppText>
      <View style={styles.days}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAX_WEEK_COUNT * CELL_SIZE}`}
        >
          {dates.map((date, dayIndex) => {
            const cellIndex = firstCellIndex + dayIndex;
            const mood = moodsByDate[date]?.mood;
            return (
              <Rect
                key={date}
                x={(cellIndex % DAYS_PER_WEEK) * CELL_SIZE + CELL_INSET}
                y={Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_SIZE + CELL_INSET}
                width={CELL_SIZE - 2 * CELL_INSET}
                height={CELL_SIZE - 2 * CELL_INSET}
                rx={4}
                fill={mood ? MOOD_COLORS[mood] : colors.fill}
                fillOpacity={date > today && !mood ? FUTURE_DAY_OPACITY : 1}
                stroke={date === today ? colors.primary : "none"}
                strokeWidth={1.5}
              />
            );
          })}
        </Svg>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  month: { width: "33.33%", gap: 2, paddingHorizontal: 6, paddingVertical: SPACING.xs },
  days: { aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT },
});
