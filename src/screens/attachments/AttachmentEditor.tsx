import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { useConfirm } from "@/components/overlay/useConfirm";
import { ProgressBar } from "@/components/ProgressBar";
import { SectionLabel } from "@/components/SectionLabel";
import {
  ATTACHMENT_TYPES,
  type AttachmentFile,
  type AttachmentType,
  type OwnerType,
} from "@/domain/attachment";
import { getRemainingCount, MAX_CAMERA_VIDEO_SECONDS } from "@/domain/attachmentLimits";
import { useQuery } from "@/hooks/useQuery";
import { isMember } from "@/services/membership/isMember";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

import { AddTile } from "./AddTile";
import { AttachmentList } from "./AttachmentList";
import { EditablePhotos } from "./EditablePhotos";
import { RecorderSheet } from "./RecorderSheet";
import { useAttachmentForm } from "./useAttachmentForm";
import { pauseAudio } from "./useAudioPlayback";

const TILES = {
  photo: { icon: "image-outline", caption: "Photo", label: "Add photo" },
  audio: { icon: "mic-outline", caption: "Audio", label: "Add audio" },
  video: { icon: "videocam-outline", caption: "Video", label: "Add video" },
  file: { icon: "document-outline", caption: "File", label: "Add file" },
} as const;

const CAMERA_ACTIONS = {
  photo: { icon: "camera-outline", label: "Take a photo" },
  video: {
    icon: "videocam-outline",
    label: "Record a video",
    description: `Up to ${MAX_CAMERA_VIDEO_SECONDS} seconds`,
  },
} as const;

interface AttachmentEditorProps {
  ownerType: OwnerType;
  attachments: AttachmentFile[];
  /** An added file is already in the media directory. The owner's save writes its row. */
  onChange: (attachments: AttachmentFile[]) => void;
  /** True while a picker, a copy or the recorder may still add a file. */
  onBusyChange: (isBusy: boolean) => void;
}

/** The attachments section of a form: every type for a letter, and photos for an entry. */
export function AttachmentEditor({
  ownerType,
  attachments,
  onChange,
  onBusyChange,
}: AttachmentEditorProps) {
  const router = useRouter();
  const confirm = useConfirm();
  const membership = useQuery(isMember);
  const form = { ownerType, attachments };
  const { pick, progress, omissions, updateFiles } = useAttachmentForm(form, onChange);
  const [openSheet, setOpenSheet] = useState<Exclude<AttachmentType, "file"> | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const isLetter = ownerType === "letter";
  const remainingCount = getRemainingCount(form, membership.data === true);
  const isLocked = (type: AttachmentType) => type !== "photo" && membership.data === false;
  // No-break spaces keep the count on one line at large text sizes.
  const countText = `${attachments.length}\u00a0of\u00a0${attachments.length + remainingCount}`;
  const isBusy = pick.isRunning || openSheet === "audio";

  const reportBusy = useEffectEvent(onBusyChange);
  useEffect(() => reportBusy(isBusy), [isBusy]);

  function handleAdd(type: AttachmentType): void {
    pauseAudio();
    if (isLocked(type)) router.push("/subscribe");
    else if (type === "file") void pick.run({ type });
    else setOpenSheet(type);
  }

  /** A draft is saved at once, which deletes the file. A check-in's removal applies on Save. */
  async function confirmRemoval(file: AttachmentFile, title: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove from this letter?",
      message: title,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) updateFiles([], file);
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{`${isLetter ? "Attachments" : "Photos"} · ${countText}`}</SectionLabel>
      <EditablePhotos
        photos={attachments.filter((file) => file.type === "photo")}
        onRemove={isLetter ? confirmRemoval : (photo) => updateFiles([], photo)}
        addButton={
          !isLetter &&
          remainingCount > 0 && (
            <AddTile
              icon="add"
              label={TILES.photo.label}
              disabled={pick.isRunning}
              onPress={() => handleAdd("photo")}
            />
          )
        }
      />
      <AttachmentList attachments={attachments} onRemove={confirmRemoval} />
      {pick.isRunning && <AddProgress progress={progress} />}
      {omissions && <Notice tone="warning" {...omissions} />}
      {/* Last, so that an added item appears at their position and not below the viewport. */}
      {isLetter && (
        <View style={styles.tiles}>
          {ATTACHMENT_TYPES.map((type) => (
            <AddTile
              key={type}
              {...TILES[type]}
              isLocked={isLocked(type)}
              disabled={pick.isRunning || (remainingCount === 0 && !isLocked(type))}
              onPress={() => handleAdd(type)}
            />
          ))}
        </View>
      )}
      {(openSheet === "photo" || openSheet === "video") && (
        <ActionSheet
          visible
          onClose={closeSheet}
          title={`Add a ${openSheet}`}
          actions={[
            {
              icon: "images-outline",
              label: "Choose from library",
              onPress: () => pick.run({ type: openSheet, source: "library" }),
            },
            {
              ...CAMERA_ACTIONS[openSheet],
              onPress: () => pick.run({ type: openSheet, source: "camera" }),
            },
          ]}
        />
      )}
      {openSheet === "audio" && (
        <RecorderSheet
          form={form}
          onRecorded={(file, replacedFile) => updateFiles([file], replacedFile)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function AddProgress({ progress }: { progress: number }) {
  const { colors } = useTheme();

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary">
        Adding…
      </AppText>
      <View style={styles.progressBar}>
        <ProgressBar label="Adding attachments" progress={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap },
  tiles: { flexDirection: "row", gap: SPACING.sm },
  progress: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.xs },
  progressBar: { flex: 1 },
});
