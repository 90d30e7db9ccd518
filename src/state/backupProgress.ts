import { create } from "zustand";

import type { OperationProgress } from "@/services/backup/exclusiveOperation";

/** The progress of the automatic backup, which runs behind every screen. Null while none runs. */
export const useBackupProgress = create<{ progress: OperationProgress | null }>(() => ({
  progress: null,
}));

/** Pass this as `onProgress` to `runExclusiveOperation`. */
export function setBackupProgress(progress: OperationProgress | null): void {
  useBackupProgress.setState({ progress });
}
