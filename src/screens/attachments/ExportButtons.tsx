import { Button } from "@/components/Button";
import { FooterActions } from "@/components/FooterActions";
import { IconButton } from "@/components/IconButton";
import { useToast } from "@/components/overlay/useToast";
import type { AttachmentFile } from "@/domain/attachment";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { saveAttachment, shareAttachment } from "@/services/attachments/exportAttachment";

import { useSettingsPrompt } from "./useSettingsPrompt";

function useExportActions(file: AttachmentFile) {
  const context = useServiceContext();
  const showToast = useToast();
  const promptForSettings = useSettingsPrompt();

  async function saveFile(): Promise<void> {
    if ((await saveAttachment(context, file)) === "photoLibrary") showToast("Saved to your photos");
  }

  return {
    save: useAction(() => saveFile().catch(promptForSettings)),
    share: useAction(() => shareAttachment(context, file)),
  };
}

/** "Save to device" and "Share", for the footer of a full-screen viewer. */
export function ExportButtons({ file }: { file: AttachmentFile }) {
  const { save, share } = useExportActions(file);

  return (
    <FooterActions>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Save to device"
        isBusy={save.isRunning}
        onPress={save.run}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Share"
        isBusy={share.isRunning}
        onPress={share.run}
      />
    </FooterActions>
  );
}

/** The same actions for a row. `title` tells the rows apart for screen readers. */
export function ExportIconButtons({ file, title }: { file: AttachmentFile; title: string }) {
  const { save, share } = useExportActions(file);
  const isRunning = save.isRunning || share.isRunning;

  return (
    <>
      <IconButton
        variant="plain"
        icon="download-outline"
        label={`Save to device: ${title}`}
        disabled={isRunning}
        onPress={save.run}
      />
      <IconButton
        variant="plain"
        icon="share-outline"
        label={`Share: ${title}`}
        disabled={isRunning}
        onPress={share.run}
      />
    </>
  );
}
