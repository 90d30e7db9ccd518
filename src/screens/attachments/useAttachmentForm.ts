import uniq from "lodash/uniq";
import { useLayoutEffect, useRef, useState } from "react";

import type { AttachmentFile } from "@/domain/attachment";
import type { AttachmentForm } from "@/domain/attachmentLimits";
import { getErrorMessage } from "@/domain/errors";
import { formatCount } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import type { MediaSource } from "@/platform/media/types";
import { addFile, addVideo } from "@/services/attachments/addFiles";
import { addPhotos } from "@/services/attachments/addPhotos";
import { removeUnreferencedMedia } from "@/services/attachments/mediaFiles";

import { useSettingsPrompt } from "./useSettingsPrompt";

type PickRequest = { type: "photo" | "video"; source: MediaSource } | { type: "file" };

function describeOmissions(errors: unknown[]) {
  return {
    title: `${formatCount(errors.length, "photo was", "photos were")} left out`,
    message: uniq(errors.map(getErrorMessage)).join(" "),
  };
}

/** Adds files to `form` and removes them, and reports each new list to `onChange`. */
export function useAttachmentForm(
  form: AttachmentForm,
  onChange: (attachments: AttachmentFile[]) => void,
) {
  const context = useServiceContext();
  const promptForSettings = useSettingsPrompt();
  const [progress, setProgress] = useState(0);
  const [omissions, setOmissions] = useState<ReturnType<typeof describeOmissions> | null>(null);

  // The form can change while a picker or the recorder is open.
  const latestRef = useRef({ attachments: form.attachments, onChange });
  useLayoutEffect(() => {
    latestRef.current = { attachments: form.attachments, onChange };
  });

  function updateFiles(addedFiles: AttachmentFile[], removedFile: AttachmentFile | null): void {
    const latest = latestRef.current;
    const keptFiles = latest.attachments.filter((file) => file.id !== removedFile?.id);
    latest.attachments = [...keptFiles, ...addedFiles];
    latest.onChange(latest.attachments);
    if (!removedFile) return;
    setOmissions(null);
    // A file that has a row stays until the owner's save drops that row.
    removeUnreferencedMedia(context, [removedFile.localUri]).catch(console.error);
  }

  async function pickFiles(request: PickRequest): Promise<void> {
    setOmissions(null);
    setProgress(0);
    if (request.type === "photo") {
      const { photos, errors } = await addPhotos(context, form, request.source, setProgress);
      if (photos.length > 0) updateFiles(photos, null);
      if (errors.length > 0) setOmissions(describeOmissions(errors));
      return;
    }
    const file =
      request.type === "file"
        ? await addFile(context, form, setProgress)
        : await addVideo(context, form, request.source, setProgress);
    if (file) updateFiles([file], null);
  }

  const pick = useAction((request: PickRequest) => pickFiles(request).catch(promptForSettings));
  return { pick, progress, omissions, updateFiles };
}
