import { useStore } from "zustand";

import type { AttachmentFile } from "@/domain/attachment";

import type { DraftStore } from "./draftStore";
import { AttachmentEditor } from "../attachments/AttachmentEditor";

interface DraftAttachmentsProps {
  store: DraftStore;
  onBusyChange(isBusy: boolean): void;
}

export function DraftAttachments({ store, onBusyChange }: DraftAttachmentsProps) {
  const attachments = useStore(store, (state) => state.draft.attachments);
  const { updateDraft, saveChanges } = store.getState();

  /** Skips the autosave delay: a recording can arrive in the background, where timers stop. */
  function saveAttachments(files: AttachmentFile[]) {
    updateDraft({ attachments: files });
    void saveChanges();
  }

  return (
    <AttachmentEditor
      ownerType="letter"
      attachments={attachments}
      onChange={saveAttachments}
      onBusyChange={onBusyChange}
    />
  );
}
