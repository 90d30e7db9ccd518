import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { MoodTile } from "@/components/MoodTile";
import { PressableScale } from "@/components/PressableScale";
import { formatDate, type LocalDate } from "@/domain/dates";
import type { WeekSummary } from "@/services/entries/summaries";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { formatDayLabel } from "./dayLabels";

const TILE_SIZE = 39;

interface WeekStripProps {
  week: WeekSummary;
  today: LocalDate;
}

/** A day with entries opens in the calendar, and a day without starts a check-in. */
export function WeekStrip({ week, today }: WeekStripProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.strip}>
      {week.dates.map((date) => {
        const dayMood = week.moodsByDate[date];
        const isToday = date === today;
        const emptyStyle = isToday
          ? [styles.todayTile, { borderColor: colors.textSecondary }]
          : { backgroundColor: colors.fill };
        return (
          <PressableScale
            key={date}
            role="button"
            label={formatDayLabel(date, dayMood)}
            accessibilityHint={dayMood ? "Shows this day in the calendar" : "Adds a check-in"}
            onPress={() =>
              dayMood
                ? router.navigate({ pathname: "/calendar", params: { date, unit: "month" } })
                : router.push({ pathname: "/check-in", params: { date } })
            }
            style={styles.day}
          >
            {dayMood ? (
              <MoodTile mood={dayMood.mood} size={TILE_SIZE} />
            ) : (
              <View style={[styles.emptyTile, emptyStyle]}>
                {isToday && <Icon name="add" size={18} />}
              </View>
            )}
            <AppText
              variant={isToday ? "captionStrong" : "caption"}
              color={isToday ? "textPrimary" : "textSecondary"}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {formatDate(date, "shortWeekday")}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
  emptyTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_SIZE / 3,
    alignItems: "center",
    justifyContent: "center",
  },
  todayTile: { borderWidth: 1, borderStyle: "dashed" },
});
