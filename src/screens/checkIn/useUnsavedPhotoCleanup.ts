import { useEffect, useState } from "react";

import type { AttachmentFile } from "@/domain/attachment";
import { useServiceContext } from "@/hooks/useServiceContext";
import { removeUnreferencedMedia } from "@/services/attachments/mediaFiles";

/** On unmount, removes the file of every photo that was in `photos` and has no row. */
export function useUnsavedPhotoCleanup(photos: AttachmentFile[]): void {
  const context = useServiceContext();
  const [localUris] = useState(() => new Set<string>());

  useEffect(() => {
    photos.forEach((photo) => localUris.add(photo.localUri));
  }, [localUris, photos]);

  useEffect(
    () => () => void removeUnreferencedMedia(context, [...localUris]).catch(console.error),
    [context, localUris],
  );
}
