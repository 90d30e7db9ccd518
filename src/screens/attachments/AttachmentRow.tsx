import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import type { AttachmentFile } from "@/domain/attachment";
import { formatAttachmentDetails } from "@/domain/attachmentLabels";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { AudioPlayer } from "./AudioPlayer";
import { pauseAudio } from "./useAudioPlayback";
import { useIsMissing } from "./useIsMissing";
import { VideoViewer } from "./VideoViewer";

interface AttachmentRowProps {
  file: AttachmentFile;
  title: string;
  /** Returns the trailing icon buttons. */
  renderActions: (isMissing: boolean) => ReactNode;
}

/** One recording, video or file. A missing one is a placeholder that keeps its title. */
export function AttachmentRow({ file, title, renderActions }: AttachmentRowProps) {
  const isMissing = useIsMissing(file);
  const isLargeText = useIsLargeText();

  function renderContent(): ReactNode {
    if (isMissing) {
      return <FileSummary icon="help-outline" title={title} details="No longer on your phone" />;
    }
    if (file.type === "audio") return <AudioPlayer file={file} title={title} />;
    if (file.type === "video") return <VideoButton file={file} />;
    return (
      <FileSummary
        icon="document-text-outline"
        title={title}
        details={formatAttachmentDetails(file)}
      />
    );
  }

  return (
    <Card style={[styles.card, !isLargeText && styles.inlineCard]}>
      <View style={[styles.content, !isLargeText && styles.fill]}>{renderContent()}</View>
      <View style={styles.actions}>{renderActions(isMissing)}</View>
    </Card>
  );
}

function VideoButton({ file }: { file: AttachmentFile }) {
  const [isOpen, setIsOpen] = useState(false);

  function openVideo(): void {
    pauseAudio();
    setIsOpen(true);
  }

  return (
    <>
      <PressableScale
        role="button"
        label={`Play ${file.fileName}`}
        onPress={openVideo}
        style={[styles.content, styles.fill]}
      >
        <FileSummary
          isPrimary
          icon="videocam"
          title={file.fileName}
          details={formatAttachmentDetails(file)}
        />
      </PressableScale>
      {isOpen && <VideoViewer file={file} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface FileSummaryProps {
  icon: IconName;
  title: string;
  details: string;
  /** Draws the icon like a play button. */
  isPrimary?: boolean;
}

function FileSummary({ icon, title, details, isPrimary = false }: FileSummaryProps) {
  const { colors } = useTheme();

  return (
    <>
      <View style={[styles.icon, { backgroundColor: isPrimary ? colors.primary : colors.fill }]}>
        <Icon name={icon} color={isPrimary ? "onPrimary" : "textPrimary"} />
      </View>
      <View style={styles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.xs },
  inlineCard: { flexDirection: "row", alignItems: "center", paddingEnd: SPACING.sm },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
  icon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
