import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { Notice } from "@/components/Notice";
import { useControlColors } from "@/components/Surface";
import type { JournalCounts } from "@/domain/backup/format";
import { formatCount } from "@/domain/text";
import type { RestoreComparison } from "@/services/backup/prepareRestore";
import { RADII, SPACING } from "@/theme/tokens";

const ROWS: { label: string; key: keyof JournalCounts }[] = [
  { label: "Letters", key: "letterCount" },
  { label: "Check-ins", key: "entryCount" },
  { label: "Attachments", key: "attachmentCount" },
];

/** The table must keep three columns in a dialog on the narrowest phone. */
const CELL_PROPS = { maxFontSizeMultiplier: 1.3 };

export function RestoreComparisonView({ comparison }: { comparison: RestoreComparison }) {
  const { backupCounts, currentCounts, missingMediaCount } = comparison;
  const { backgroundColor } = useControlColors();

  return (
    <>
      <View style={[styles.table, { backgroundColor }]}>
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {["Now", "Backup"].map((heading) => (
            <AppText
              key={heading}
              {...CELL_PROPS}
              variant="captionStrong"
              color="textOnControl"
              style={styles.count}
            >
              {heading}
            </AppText>
          ))}
        </View>
        <Divider />
        {ROWS.map(({ label, key }) => (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${currentCounts[key]} now, ${backupCounts[key]} in the backup`}
            style={styles.row}
          >
            <AppText {...CELL_PROPS} style={styles.label}>
              {label}
            </AppText>
            <AppText {...CELL_PROPS} color="textOnControl" style={styles.count}>
              {currentCounts[key].toLocaleString("en-US")}
            </AppText>
            <AppText {...CELL_PROPS} variant="bodyStrong" style={styles.count}>
              {backupCounts[key].toLocaleString("en-US")}
            </AppText>
          </View>
        ))}
      </View>
      {missingMediaCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingMediaCount, "attachment is", "attachments are")} missing from this backup. Everything else can be restored.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 5 },
  count: { flex: 3, textAlign: "right", fontVariant: ["tabular-nums"] },
});
