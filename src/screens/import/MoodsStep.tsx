import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { MoodPicker } from "@/components/MoodPicker";
import { MoodTile } from "@/components/MoodTile";
import { Sheet } from "@/components/overlay/Sheet";
import { PagedList } from "@/components/PagedList";
import type { DaylioMood, ImportPreview, MoodMapping } from "@/domain/daylio/preview";
import { quoteValue } from "@/domain/daylio/rows";
import { MOODS, type MoodKey } from "@/domain/moods";
import { formatCount } from "@/domain/text";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { ImportLayout } from "./ImportLayout";
import { toLoadedQuery } from "./toLoadedQuery";

interface MoodMappingCardProps {
  daylioMood: DaylioMood;
  mood: MoodKey | undefined;
  onPress: () => void;
}

function MoodMappingCard({ daylioMood, mood, onPress }: MoodMappingCardProps) {
  const isLargeText = useIsLargeText();
  const rowCount = formatCount(daylioMood.rowCount, "check-in");
  const choice = mood ? MOODS[mood].name : "Choose";

  return (
    <Card
      label={`${daylioMood.name}, ${rowCount}: ${choice}`}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <View style={!isLargeText && styles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {daylioMood.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {rowCount}
        </AppText>
      </View>
      <View style={[styles.row, styles.choice]}>
        <Icon name="arrow-forward" size={16} color="textSecondary" />
        {mood ? <MoodTile mood={mood} /> : <IconTile icon="help" color="accent" />}
        <AppText variant="bodyStrong" color={mood ? "textPrimary" : "accent"}>
          {choice}
        </AppText>
      </View>
    </Card>
  );
}

interface MoodsStepProps {
  preview: ImportPreview;
  moodMapping: MoodMapping;
  onMapMood: (key: string, mood: MoodKey) => void;
  onImport: () => Promise<void>;
}

export function MoodsStep({ preview, moodMapping, onMapMood, onImport }: MoodsStepProps) {
  const [editedMood, setEditedMood] = useState<DaylioMood | null>(null);
  const unmappedCount = preview.moods.filter(({ key }) => !moodMapping.has(key)).length;

  return (
    <ImportLayout
      overline={unmappedCount > 0 ? `${unmappedCount} left to match` : "All matched"}
      title="Moods"
      isScrollable={false}
      footer={
        <Button
          label={`Import ${formatCount(preview.newRows.length, "check-in")}`}
          disabled={unmappedCount > 0}
          onPress={onImport}
        />
      }
    >
      <PagedList
        query={toLoadedQuery(preview.moods)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <MoodMappingCard
            daylioMood={item}
            mood={moodMapping.get(item.key)}
            onPress={() => setEditedMood(item)}
          />
        )}
        rowGap={SPACING.sm}
        header={
          <AppText color="textSecondary" style={styles.introduction}>
            Tap a mood to choose what it becomes.
          </AppText>
        }
        empty={<View />}
      />
      {editedMood && (
        <Sheet
          visible
          onClose={() => setEditedMood(null)}
          title={`${quoteValue(editedMood.name)} becomes`}
        >
          <MoodPicker
            value={moodMapping.get(editedMood.key) ?? null}
            onChange={(mood) => {
              onMapMood(editedMood.key, mood);
              setEditedMood(null);
            }}
          />
        </Sheet>
      )}
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  card: { gap: SPACING.sm, paddingVertical: 14 },
  row: { flexDirection: "row", alignItems: "center" },
  choice: { minWidth: 138, gap: 10 },
  fill: { flex: 1 },
});
