import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { LocalDate } from "@/domain/dates";
import type { TimelineItem } from "@/domain/timeline";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { formatDayHeading } from "../journal/dayLabels";
import { EntryCard } from "../journal/EntryCard";
import { LetterEventCard } from "../journal/LetterEventCard";

const DOT_SIZE = 9;
const CONTENT_INSET = 24;

interface TimelineRowProps {
  item: TimelineItem;
  today: LocalDate;
  isFirstOfDay: boolean;
}

/** One card beside the vertical line. The first card of a day also has the day's heading. */
export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { item, today, isFirstOfDay } = props;
  const { colors } = useTheme();
  const formatTime = useTimeFormatter();

  return (
    <View style={styles.row}>
      <View style={[styles.line, { backgroundColor: colors.divider }]} />
      {isFirstOfDay && (
        <View style={styles.heading}>
          <View style={[styles.dot, { backgroundColor: colors.primary }]} />
          <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
            {formatDayHeading(item.date, today)}
          </AppText>
        </View>
      )}
      <View style={styles.content}>
        {item.type === "entry" ? (
          <EntryCard entry={item.entry} />
        ) : (
          <LetterEventCard
            letter={item.letter}
            caption={`Letter opened · ${formatTime(item.time)}`}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingBottom: SPACING.cardGap },
  line: { position: "absolute", top: 0, bottom: 0, left: (DOT_SIZE - 1) / 2, width: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: CONTENT_INSET - DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  label: { flex: 1 },
  content: { marginLeft: CONTENT_INSET },
});
