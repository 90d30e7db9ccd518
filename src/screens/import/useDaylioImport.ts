import { useEffect, useRef, useState } from "react";

import { SUGGESTED_MOOD_MAPPING, type ImportPreview } from "@/domain/daylio/preview";
import { AppError, getErrorCode, getErrorMessage } from "@/domain/errors";
import type { MoodKey } from "@/domain/moods";
import type { ProgressOptions } from "@/domain/progress";
import { useServiceContext } from "@/hooks/useServiceContext";
import { importDaylioRows } from "@/services/import/importDaylioRows";
import { pickDaylioFile } from "@/services/import/previewDaylioImport";

type ImportStep =
  | { name: "start" }
  | { name: "preview" | "moods"; fileName: string; preview: ImportPreview }
  | { name: "done"; importedCount: number };

/** The state of the import flow. A failed or cancelled task leaves the step as it was. */
export function useDaylioImport() {
  const context = useServiceContext();
  const [step, setStep] = useState<ImportStep>({ name: "start" });
  const [moodMapping, setMoodMapping] = useState(SUGGESTED_MOOD_MAPPING);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runningTask = useRef<AbortController | null>(null);

  useEffect(() => () => runningTask.current?.abort(), []);

  async function runTask(task: (options: ProgressOptions) => Promise<void>): Promise<void> {
    if (runningTask.current) return;
    runningTask.current = new AbortController();
    try {
      await task({ signal: runningTask.current.signal, onProgress: setProgress });
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      if (getErrorCode(error) !== "CANCELLED") setErrorMessage(getErrorMessage(error));
    } finally {
      runningTask.current = null;
      setProgress(null);
    }
  }

  return {
    step,
    moodMapping,
    hasChosenMoods: moodMapping !== SUGGESTED_MOOD_MAPPING,
    /** The completed fraction of the running task, or null. */
    progress,
    errorMessage,
    clearError: () => setErrorMessage(null),
    setStep,
    mapMood: (key: string, mood: MoodKey) => setMoodMapping(new Map(moodMapping).set(key, mood)),
    chooseFile: () =>
      runTask(async (options) => {
        const file = await pickDaylioFile(context, options);
        if (file) setStep({ name: "preview", ...file });
      }),
    importRows: (preview: ImportPreview) =>
      runTask(async (options) => {
        setProgress(0);
        const importedCount = await importDaylioRows(
          context,
          preview.newRows,
          moodMapping,
          options,
        );
        setStep({ name: "done", importedCount });
      }),
    cancelTask: () => runningTask.current?.abort(),
  };
}
