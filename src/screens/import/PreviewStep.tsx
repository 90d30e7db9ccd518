import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { PagedList } from "@/components/PagedList";
import { SectionLabel } from "@/components/SectionLabel";
import type { ImportPreview } from "@/domain/daylio/preview";
import type { SkippedRow } from "@/domain/daylio/rows";
import { RADII, SPACING } from "@/theme/tokens";

import { ImportLayout } from "./ImportLayout";
import { PreviewSummary } from "./PreviewSummary";
import { toLoadedQuery } from "./toLoadedQuery";

function SkippedRowCard({ firstLine, lastLine, reason }: SkippedRow) {
  return (
    <Card style={styles.skippedRow}>
      <AppText variant="captionStrong" color="warning">
        {firstLine === lastLine ? `Line ${firstLine}` : `Lines ${firstLine}–${lastLine}`}
      </AppText>
      <AppText>{reason}</AppText>
    </Card>
  );
}

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onChooseFile: () => Promise<void>;
  onContinue: () => void;
}

export function PreviewStep({ fileName, preview, onChooseFile, onContinue }: PreviewStepProps) {
  const hasNewRows = preview.newRows.length > 0;

  return (
    <ImportLayout
      overline="Not saved yet"
      title="Preview"
      isScrollable={false}
      footer={
        <>
          {hasNewRows && <Button label="Match moods" onPress={onContinue} />}
          <Button
            variant={hasNewRows ? "plain" : "primary"}
            label="Change file"
            onPress={onChooseFile}
          />
        </>
      }
    >
      <PagedList
        query={toLoadedQuery(preview.skippedRows)}
        keyExtractor={(row) => String(row.firstLine)}
        renderItem={({ item }) => <SkippedRowCard {...item} />}
        rowGap={SPACING.sm}
        header={
          <>
            <PreviewSummary fileName={fileName} preview={preview} />
            {preview.skippedRows.length > 0 && <SectionLabel>Left out</SectionLabel>}
          </>
        }
        empty={
          <AppText variant="caption" color="textSecondary" align="center">
            Every row of the file was read.
          </AppText>
        }
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  skippedRow: { gap: 2, paddingVertical: SPACING.md, borderRadius: RADII.field },
});
