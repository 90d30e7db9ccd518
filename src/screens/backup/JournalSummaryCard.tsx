import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Envelope } from "@/components/Envelope";
import type { JournalSize } from "@/database/backupRecordRepository";
import type { Instant } from "@/domain/dates";
import { formatByteSize } from "@/domain/text";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { formatBackupTime } from "./cloud/targetLabels";

function getStatistics({ letterCount, entryCount, mediaBytes }: JournalSize) {
  const formatNumber = (count: number) => count.toLocaleString("en-US");
  return [
    { value: formatNumber(letterCount), label: letterCount === 1 ? "letter" : "letters" },
    { value: formatNumber(entryCount), label: entryCount === 1 ? "check-in" : "check-ins" },
    { value: mediaBytes === 0 ? "0 KB" : formatByteSize(mediaBytes), label: "of media" },
  ];
}

function getIntroduction(isEmpty: boolean, backupTime: string | null) {
  if (isEmpty) {
    return {
      title: "Moving from another phone?",
      message: "Restore a backup to bring your letters and check-ins here.",
    };
  }
  if (backupTime === null) {
    return {
      title: "Letters outlast phones",
      message: "Keep a copy of your journal in a second place.",
    };
  }
  return { title: "Backups are on", message: `Newest backup: ${backupTime}.` };
}

interface JournalSummaryCardProps {
  size: JournalSize;
  isEmpty: boolean;
  lastBackupAt: Instant | null;
}

export function JournalSummaryCard({ size, isEmpty, lastBackupAt }: JournalSummaryCardProps) {
  const isLargeText = useIsLargeText();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const backupTime = lastBackupAt && formatBackupTime(lastBackupAt, today, formatTime);
  const { title, message } = getIntroduction(isEmpty, backupTime);

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        {!isLargeText && <Envelope kind="event" state="sealed" width={84} />}
      </View>
      {!isEmpty && (
        <>
          <Divider />
          <View style={[styles.statistics, isLargeText && styles.stacked]}>
            {getStatistics(size).map(({ value, label }) => (
              <View
                key={label}
                accessible
                aria-label={`${value} ${label}`}
                style={styles.statistic}
              >
                <AppText variant="button">{value}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  introduction: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  statistics: { flexDirection: "row", gap: SPACING.md },
  stacked: { flexDirection: "column" },
  statistic: { flexGrow: 1 },
});
