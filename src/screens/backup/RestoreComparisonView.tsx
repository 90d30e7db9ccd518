import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { Notice } from "@/components/Notice";
import { useControlColors } from "@/components/Surface";
import type { JournalCounts } from "@/domain/backup/format";
import { formatCount } from "@/domain/text";
import type { RestoreComparison } from "@/services/backup/prepareRestore";
import { RADII, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

const ROWS: { label: string; key: keyof JournalCounts }[] = [
  { label: "Letters", key: "letterCount" },
  { label: "Check-ins", key: "entryCount" },
  { label: "Attachments", key: "attachmentCount" },
];

/** Three columns fit a dialog on the narrowest phone up to this scale. */
const CELL_PROPS = { maxFontSizeMultiplier: 1.15 };

function TableHeader() {
  return (
    <>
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
    </>
  );
}

interface CountRowProps {
  label: string;
  currentCount: number;
  backupCount: number;
}

/** Three columns, or one sentence when the text is large. */
function CountRow({ label, currentCount, backupCount }: CountRowProps) {
  const isLargeText = useIsLargeText();
  const sentence = `${label}: ${currentCount} now, ${backupCount} in the backup`;

  return (
    <View accessible aria-label={sentence} style={!isLargeText && styles.row}>
      {isLargeText ? (
        <AppText>{sentence}</AppText>
      ) : (
        <>
          <AppText {...CELL_PROPS} style={styles.label}>
            {label}
          </AppText>
          <AppText {...CELL_PROPS} color="textOnControl" style={styles.count}>
            {currentCount.toLocaleString("en-US")}
          </AppText>
          <AppText {...CELL_PROPS} variant="bodyStrong" style={styles.count}>
            {backupCount.toLocaleString("en-US")}
          </AppText>
        </>
      )}
    </View>
  );
}

export function RestoreComparisonView({ comparison }: { comparison: RestoreComparison }) {
  const { backupCounts, currentCounts, missingMediaCount } = comparison;
  const { backgroundColor } = useControlColors();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={[styles.table, { backgroundColor }]}>
        {!isLargeText && <TableHeader />}
        {ROWS.map(({ label, key }) => (
          <CountRow
            key={key}
            label={label}
            currentCount={currentCounts[key]}
            backupCount={backupCounts[key]}
          />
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
