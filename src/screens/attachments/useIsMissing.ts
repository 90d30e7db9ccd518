import { useEffect, useState } from "react";

import type { AttachmentFile } from "@/domain/attachment";
import { useServiceContext } from "@/hooks/useServiceContext";
import { isAttachmentMissing } from "@/services/attachments/exportAttachment";

/** Whether `file` is absent from the media directory. False until the check has finished. */
export function useIsMissing(file: AttachmentFile): boolean {
  const context = useServiceContext();
  const [missingId, setMissingId] = useState<string | null>(null);

  useEffect(() => {
    isAttachmentMissing(context, file).then(
      (isMissing) => setMissingId(isMissing ? file.id : null),
      console.error,
    );
  }, [context, file]);

  return missingId === file.id;
}
