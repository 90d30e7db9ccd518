import { createContext, useContext } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { formatDate } from "@/domain/dates";
import { MOODS } from "@/domain/moods";
import { formatCount } from "@/domain/text";
import type { MonthSummary } from "@/services/entries/summaries";
import { useTheme } from "@/theme/ThemeProvider";
import { MOOD_COLORS, RADII } from "@/theme/tokens";

import type { DateSelection } from "./PeriodNavigator";
import { formatDayLabel } from "../journal/dayLabels";

/** The alpha channel of a mood's colour. The day number keeps a contrast of 4.5:1 on both. */
const TINT_ALPHAS = { light: "73", dark: "38" };

export interface DayCellData extends DateSelection {
  summary: MonthSummary | undefined;
}

/** react-native-calendars passes only its own props to a day component. */
export const DayCellContext = createContext<DayCellData | null>(null);

export function DayCell({ date: cell }: { date?: DateData }) {
  const { colors, colorScheme } = useTheme();
  const data = useContext(DayCellContext);
  if (!data || !cell) throw new Error("DayCell requires a DayCellContext provider and a date");

  const date = cell.dateString;
  const dayMood = data.summary?.moodsByDate[date];
  const letterCount = data.summary?.letterCountsByDate[date] ?? 0;
  const isToday = date === data.today;
  const isSelected = date === data.date;
  const numberColor = isToday ? "accent" : "textSecondary";
  const labelParts = [
    isToday && "Today",
    date > data.today && !dayMood ? formatDate(date, "full") : formatDayLabel(date, dayMood),
    letterCount > 0 && formatCount(letterCount, "letter opens", "letters open"),
  ];

  return (
    <PressableScale
      role="button"
      label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      isRepeatable
      onPress={() => data.onSelectDate(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.tile,
          dayMood && { backgroundColor: `${MOOD_COLORS[dayMood.mood]}${TINT_ALPHAS[colorScheme]}` },
          isSelected && { borderColor: colors.primary },
        ]}
      >
        <AppText
          variant="captionStrong"
          color={dayMood ? "textPrimary" : numberColor}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {cell.day}
        </AppText>
        {dayMood && (
          <Text allowFontScaling={false} style={styles.emoji}>
            {MOODS[dayMood.mood].emoji}
          </Text>
        )}
        {!dayMood && letterCount > 0 && <Icon name="mail-outline" size={18} color="accent" />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "stretch", padding: 2 },
  tile: {
    minHeight: 50,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: "transparent",
  },
  today: { textDecorationLine: "underline" },
  emoji: { fontSize: 19, lineHeight: 24 },
});
