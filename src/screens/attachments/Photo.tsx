import { Image } from "expo-image";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { AttachmentFile } from "@/domain/attachment";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

interface PhotoProps {
  photo: AttachmentFile;
  /** A thumbnail is cropped, and downscaled while it is decoded. `full` keeps every pixel. */
  variant: "thumbnail" | "full";
  onLoad?: (aspectRatio: number) => void;
}

/** Fills its parent with a photo, or with a placeholder when the file does not load. */
export function Photo({ photo, variant, onLoad }: PhotoProps) {
  const { fileSystem } = useAdapters();
  // A recycled list row keeps this state, so it names the photo that failed.
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const isThumbnail = variant === "thumbnail";

  if (failedPhotoId === photo.id) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" size={isThumbnail ? 20 : 44} color="textOnControl" />
        <AppText
          variant={isThumbnail ? "caption" : "body"}
          color="textOnControl"
          align="center"
          maxFontSizeMultiplier={isThumbnail ? 1 : undefined}
        >
          {isThumbnail ? "Missing" : "This photo is no longer on your phone."}
        </AppText>
      </View>
    );
  }

  return (
    <Image
      testID={`photo-${variant}`}
      source={{ uri: fileSystem.getDocumentUri(photo.localUri) }}
      recyclingKey={photo.id}
      // A disk cache would keep the photo after its letter is sealed or deleted.
      cachePolicy="none"
      contentFit={isThumbnail ? "cover" : "contain"}
      allowDownscaling={isThumbnail}
      enforceEarlyResizing={isThumbnail}
      accessibilityLabel=""
      onLoad={({ source }) => onLoad?.(source.width / source.height)}
      onError={() => setFailedPhotoId(photo.id)}
      style={isThumbnail && Platform.OS === "ios" ? styles.oversampled : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  // iOS decodes to fit inside the view, and `cover` then enlarges a portrait photo in a wide cell
  // 2.7 times. The view is laid out at twice the cell's size and scaled back to keep it sharp.
  oversampled: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
  },
  placeholder: { alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
