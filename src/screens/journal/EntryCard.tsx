import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MoodTile } from "@/components/MoodTile";
import { PressableScale } from "@/components/PressableScale";
import { formatCoordinates, toCoordinateTexts, type Coordinates } from "@/domain/coordinates";
import { formatDayAndMonth, toLocalDate } from "@/domain/dates";
import { getEntryLocation, type Entry } from "@/domain/entry";
import { MOODS } from "@/domain/moods";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { SPACING } from "@/theme/tokens";

import { PhotoGallery } from "../attachments/PhotoGallery";

const MAX_NOTE_LINE_COUNT = 8;
const MAX_THUMBNAIL_COUNT = 3;

/** The text opens the editor. Photos and the location chip are its siblings, so no button is nested. */
export function EntryCard({ entry }: { entry: Entry }) {
  const formatTime = useTimeFormatter();
  const location = getEntryLocation(entry);
  const moodName = MOODS[entry.mood].name;
  const note = entry.note.trim();
  const createdDate = toLocalDate(entry.createdAt);
  // The creation time of a backdated entry is not a time of its own day.
  const timeText =
    createdDate > entry.date
      ? `Added ${formatDayAndMonth(createdDate, entry.date)}`
      : formatTime(entry.createdAt);

  return (
    <Card style={styles.card}>
      <PressableScale
        role="button"
        label={`${moodName}, ${timeText}. ${note}`.trim()}
        accessibilityHint="Edits this check-in"
        onPress={() => router.push({ pathname: "/check-in", params: { id: entry.id } })}
        style={styles.summary}
      >
        <View style={styles.header}>
          <MoodTile mood={entry.mood} />
          <View style={styles.headerText}>
            <AppText variant="bodyStrong">{moodName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {timeText}
            </AppText>
          </View>
        </View>
        {note ? <AppText numberOfLines={MAX_NOTE_LINE_COUNT}>{note}</AppText> : null}
      </PressableScale>
      <PhotoGallery attachments={entry.photos} maxVisibleCount={MAX_THUMBNAIL_COUNT} />
      {(entry.tags.length > 0 || location) && (
        <ChipRow>
          {entry.tags.map((tag) => (
            <Chip key={tag.id} label={tag.name} />
          ))}
          {location && <LocationChip location={location} placeLabel={entry.placeLabel} />}
        </ChipRow>
      )}
    </Card>
  );
}

interface LocationChipProps {
  location: Coordinates;
  placeLabel: string | null;
}

function LocationChip({ location, placeLabel }: LocationChipProps) {
  const label = placeLabel ?? formatCoordinates(location);

  return (
    <Chip
      icon="location-outline"
      label={label}
      accessibilityLabel={`Show on map: ${label}`}
      onPress={() => router.push({ pathname: "/map", params: toCoordinateTexts(location) })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  summary: { gap: SPACING.sm, justifyContent: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  headerText: { flex: 1 },
});
