import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Overlay } from "@/components/overlay/Overlay";
import type { AttachmentFile } from "@/domain/attachment";
import { ERROR_MESSAGES } from "@/domain/errors";
import { useAdapters } from "@/platform/AdaptersContext";
import { SPACING } from "@/theme/tokens";

import { ExportButtons } from "./ExportButtons";
import { useScreenBlur } from "./useScreenBlur";
import { ViewerFrame } from "./ViewerFrame";

/** Plays `file` full screen for as long as it is mounted. */
export function VideoViewer({ file, onClose }: { file: AttachmentFile; onClose: () => void }) {
  const { playback, fileSystem } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  useScreenBlur(onClose);

  function handleError(error: unknown): void {
    console.warn(error);
    setHasFailed(true);
  }

  return (
    <Overlay visible onClose={onClose}>
      <ViewerFrame title={file.fileName} onClose={onClose} footer={<ExportButtons file={file} />}>
        {hasFailed ? (
          <View style={styles.failure}>
            <Icon name="videocam-off-outline" size={44} color="textSecondary" />
            <AppText role="alert" color="textSecondary" align="center">
              {ERROR_MESSAGES.PLAYBACK_FAILED}
            </AppText>
          </View>
        ) : (
          <playback.VideoPlayer
            uri={fileSystem.getDocumentUri(file.localUri)}
            onError={handleError}
          />
        )}
      </ViewerFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
