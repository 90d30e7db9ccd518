import { useEffect } from "react";

import { useServiceContext } from "@/hooks/useServiceContext";
import { removeOrphanedMedia } from "@/services/attachments/mediaFiles";
import { removeStaleTemporaryFiles } from "@/services/storage/temporaryFiles";

/** Listing the media directory grows with the journal, so it waits until Home is drawn. */
const CLEANUP_DELAY_MS = 5_000;

/** Removes the files that earlier launches left behind. */
export function useFileCleanup(): void {
  const context = useServiceContext();

  useEffect(() => {
    const timer = setTimeout(() => {
      removeStaleTemporaryFiles(context).catch(console.error);
      removeOrphanedMedia(context).catch(console.error);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [context]);
}
