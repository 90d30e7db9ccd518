import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { SettingsRow } from "@/components/SettingsRow";
import { formatDate } from "@/domain/dates";
import type { ImportPreview } from "@/domain/daylio/preview";
import { formatCount } from "@/domain/text";
import { SPACING } from "@/theme/tokens";

function getHeadline({ newRows, alreadyImportedCount }: ImportPreview): string {
  if (newRows.length > 0) return formatCount(newRows.length, "new check-in");
  return alreadyImportedCount > 0 ? "Nothing new to add" : "Nothing can be imported";
}

function formatDateRange({ start, end }: NonNullable<ImportPreview["dateRange"]>): string {
  const startText = formatDate(start, "short");
  return start === end ? startText : `${startText} to ${formatDate(end, "short")}`;
}

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function PreviewSummary({ fileName, preview }: PreviewSummaryProps) {
  const { dateRange, dayCount, tagCount, alreadyImportedCount, skippedRows } = preview;

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <AppText variant="headline">{getHeadline(preview)}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
      <Divider />
      {dateRange && (
        <SettingsRow
          icon="calendar-outline"
          title={formatCount(dayCount, "day")}
          status={formatDateRange(dateRange)}
        />
      )}
      {tagCount > 0 && (
        <SettingsRow
          icon="pricetag-outline"
          title={formatCount(tagCount, "activity", "activities")}
          status="Kept as events"
        />
      )}
      {alreadyImportedCount > 0 && (
        <SettingsRow
          icon="checkmark-done-outline"
          title={`${formatCount(alreadyImportedCount, "check-in")} already here`}
          status="Imported before, and left unchanged"
        />
      )}
      {skippedRows.length > 0 && (
        <SettingsRow
          icon="warning-outline"
          title={`${formatCount(skippedRows.length, "row")} can’t be imported`}
          status="Fix the file and import it again at any time"
          statusColor="warning"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  titles: { gap: 2, paddingBottom: SPACING.md },
});
