import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/overlay/ActionSheet";
import { SectionLabel } from "@/components/SectionLabel";
import type { AttachmentFile, OwnerType } from "@/domain/attachment";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import type { MediaSource } from "@/platform/media/types";
import { addPhotos } from "@/services/attachments/addPhotos";
import { SPACING } from "@/theme/tokens";

import { AddTile } from "./AddTile";
import { EditablePhotos } from "./EditablePhotos";

interface AttachmentEditorProps {
  ownerType: OwnerType;
  attachments: AttachmentFile[];
  onChange: (attachments: AttachmentFile[]) => void;
  onBusyChange: (isBusy: boolean) => void;
}

export function AttachmentEditor({
  ownerType,
  attachments,
  onChange,
  onBusyChange,
}: AttachmentEditorProps) {
  const context = useServiceContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const add = useAction(async (source: MediaSource) => {
    onBusyChange(true);
    try {
      const { photos, errors } = await addPhotos(context, { ownerType, attachments }, source);
      if (photos.length > 0) onChange([...attachments, ...photos]);
      if (errors.length > 0) throw errors[0];
    } finally {
      onBusyChange(false);
    }
  });

  return (
    <View style={styles.section}>
      <SectionLabel>{`${ownerType === "letter" ? "Attachments" : "Photos"} · ${attachments.length} of 9`}</SectionLabel>
      <EditablePhotos
        photos={attachments}
        onRemove={(photo) => onChange(attachments.filter((file) => file !== photo))}
        addButton={
          <AddTile
            icon="add"
            label="Add photo"
            disabled={add.isRunning}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ActionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add a photo"
        actions={[
          {
            icon: "images-outline",
            label: "Choose from library",
            onPress: () => add.run("library"),
          },
          { icon: "camera-outline", label: "Take a photo", onPress: () => add.run("camera") },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap },
});
