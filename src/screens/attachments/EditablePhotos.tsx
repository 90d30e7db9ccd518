import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import type { AttachmentFile } from "@/domain/attachment";
import { useTheme } from "@/theme/ThemeProvider";
import { COMPACT_WIDTH, RADII, SPACING } from "@/theme/tokens";

import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

interface EditablePhotosProps {
  photos: AttachmentFile[];
  onRemove: (photo: AttachmentFile, title: string) => unknown;
  /** A square control after the last photo. */
  addButton?: ReactNode;
}

/** A form's photos, each with a remove button. */
export function EditablePhotos({ photos, onRemove, addButton }: EditablePhotosProps) {
  const { colors, shadows } = useTheme();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  // In four columns of a narrow window, the remove button would cover the photo's centre.
  const cellStyle = [styles.cell, useWindowDimensions().width < COMPACT_WIDTH && styles.wideCell];
  if (photos.length === 0 && !addButton) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <PressableScale
            role="button"
            label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenPhotoId(photo.id)}
            style={[styles.thumbnail, { backgroundColor: colors.fill }]}
          >
            <Photo photo={photo} variant="thumbnail" />
          </PressableScale>
          <PressableScale
            role="button"
            label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo, `Photo ${index + 1} of ${photos.length}`)}
            style={styles.removeButton}
          >
            <View
              style={[
                styles.removeBadge,
                { backgroundColor: colors.primary, boxShadow: shadows.control },
              ]}
            >
              <Icon name="close" size={14} color="onPrimary" />
            </View>
          </PressableScale>
        </View>
      ))}
      {addButton ? <View style={cellStyle}>{addButton}</View> : null}
      <PhotoViewer photos={photos} photoId={openPhotoId} onClose={() => setOpenPhotoId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "25%", aspectRatio: 1, padding: SPACING.xs },
  wideCell: { width: "33.33%" },
  thumbnail: { flex: 1, borderRadius: RADII.field, overflow: "hidden" },
  removeButton: { position: "absolute", top: -6, right: -6, alignItems: "flex-end", padding: 6 },
  removeBadge: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
