import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { SettingsRow } from "@/components/SettingsRow";

import { ImportLayout } from "./ImportLayout";
import { MoodTileRow } from "./MoodTileRow";

export function StartStep({ onChooseFile }: { onChooseFile: () => Promise<void> }) {
  return (
    <ImportLayout
      footer={
        <Button label="Choose CSV file" icon="document-text-outline" onPress={onChooseFile} />
      }
    >
      <Card>
        <EmptyState
          illustration={<MoodTileRow />}
          title="Bring your days along"
          message="Your Daylio moods, activities and notes become check-ins, beside the ones you already have."
        />
      </Card>
      <SectionLabel>How it works</SectionLabel>
      <RowGroup>
        <SettingsRow
          icon="share-outline"
          title="Export from Daylio"
          status="Under More, choose Export Entries, then CSV. That file has no photos."
        />
        <SettingsRow
          icon="eye-outline"
          title="Look it over"
          status="See what will be added before anything is saved."
        />
        <SettingsRow
          icon="happy-outline"
          title="Match your moods"
          status="Pick the closest mood for each of yours."
        />
      </RowGroup>
    </ImportLayout>
  );
}
