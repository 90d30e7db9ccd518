import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { AttachmentFile } from "@/domain/attachment";
import { getAttachmentTitle } from "@/domain/attachmentLabels";
import { SPACING } from "@/theme/tokens";

import { AttachmentRow } from "./AttachmentRow";
import { ExportIconButtons } from "./ExportButtons";
import { pauseAudio } from "./useAudioPlayback";
import { useScreenBlur } from "./useScreenBlur";

interface AttachmentListProps {
  /** Photos are ignored: `PhotoGallery` shows them. */
  attachments: AttachmentFile[];
  /** In a form, replaces "Save to device" and "Share" with a remove button. */
  onRemove?: (file: AttachmentFile, title: string) => unknown;
}

/** The rows of recordings, videos and files. Audio stops when the screen is left. */
export function AttachmentList({ attachments, onRemove }: AttachmentListProps) {
  const files = attachments.filter((file) => file.type !== "photo");
  useScreenBlur(pauseAudio);
  if (files.length === 0) return null;

  return (
    <View style={styles.list}>
      {files.map((file) => {
        const title = getAttachmentTitle(file, files);
        return (
          <AttachmentRow
            key={file.id}
            file={file}
            title={title}
            renderActions={(isMissing) =>
              onRemove ? (
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  label={`Remove ${title}`}
                  onPress={() => onRemove(file, title)}
                />
              ) : (
                !isMissing && <ExportIconButtons file={file} title={title} />
              )
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
