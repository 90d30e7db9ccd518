import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableScale } from "@/components/PressableScale";
import type { AttachmentFile } from "@/domain/attachment";
import { useTheme } from "@/theme/ThemeProvider";
import { COLORS, RADII } from "@/theme/tokens";

import { Photo } from "./Photo";
import { splitPhotoRows } from "./photoRows";
import { PhotoViewer } from "./PhotoViewer";

const GAP = 6;

interface PhotoGalleryProps {
  /** Attachments that are not photos are ignored. */
  attachments: AttachmentFile[];
  /** Limits the thumbnails in a list row. The last one counts the rest, and the viewer has all. */
  maxVisibleCount?: number;
}

/** A grid of photos, each of which opens the full-screen viewer. */
export function PhotoGallery({ attachments, maxVisibleCount }: PhotoGalleryProps) {
  const { colors } = useTheme();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = attachments.filter((file) => file.type === "photo");
  const visiblePhotos = photos.slice(0, maxVisibleCount);
  const hiddenCount = photos.length - visiblePhotos.length;
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {splitPhotoRows(visiblePhotos).map((row, rowIndex) => (
        // Index keys let a recycled list row reuse its native image views.
        <View key={rowIndex} style={[styles.row, row.length === 3 && styles.squareRow]}>
          {row.map((photo, columnIndex) => (
            <PressableScale
              key={columnIndex}
              role="button"
              label={`View photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
              onPress={() => setOpenPhotoId(photo.id)}
              style={[
                styles.cell,
                row.length === 2 && columnIndex === 0 && styles.wideCell,
                { backgroundColor: colors.fill },
              ]}
            >
              <Photo photo={photo} variant="thumbnail" />
              {hiddenCount > 0 && photo === visiblePhotos.at(-1) && (
                <View style={[StyleSheet.absoluteFill, styles.remainder]}>
                  <AppText
                    variant="button"
                    style={styles.remainderText}
                  >{`+${hiddenCount}`}</AppText>
                </View>
              )}
            </PressableScale>
          ))}
        </View>
      ))}
      <PhotoViewer photos={photos} photoId={openPhotoId} onClose={() => setOpenPhotoId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: "row", gap: GAP, aspectRatio: 2 },
  squareRow: { aspectRatio: 3.1 },
  cell: { flex: 1, borderRadius: RADII.tile, overflow: "hidden" },
  wideCell: { flex: 2 },
  remainder: { alignItems: "center", justifyContent: "center", backgroundColor: COLORS.dark.scrim },
  remainderText: { color: COLORS.dark.textPrimary },
});
