import clamp from "lodash/clamp";
import { useRef, useState } from "react";

import type { AttachmentFile } from "@/domain/attachment";
import type { AttachmentForm } from "@/domain/attachmentLimits";
import { toError } from "@/domain/errors";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import type { RecordingStatus } from "@/platform/playback/types";
import { recordAudio, type Recording, type StopReason } from "@/services/attachments/recordings";

export const LEVEL_COUNT = 36;
/** Input at or below this level draws an empty bar. */
const NOISE_FLOOR_DB = -55;

interface Meter {
  durationSec: number;
  /** The latest input levels, oldest first, each from 0 to 1. */
  levels: number[];
}

const EMPTY_METER: Meter = { durationSec: 0, levels: [] };

/**
 * Runs one recording at a time. However it ends, `onRecorded` receives it at once, with the
 * earlier recording that it replaces.
 */
export function useRecorder(
  form: AttachmentForm,
  onRecorded: (file: AttachmentFile, replacedFile: AttachmentFile | null) => void,
) {
  const context = useServiceContext();
  const { playback } = useAdapters();
  const [phase, setPhase] = useState<"idle" | "starting" | "recording" | "stopping">("idle");
  const [meter, setMeter] = useState(EMPTY_METER);
  const [lastResult, setLastResult] = useState<Awaited<Recording["result"]> | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const recordingRef = useRef<Recording | null>(null);
  const isStopRequestedRef = useRef(false);

  function updateMeter({ durationSec, levelDb }: RecordingStatus): void {
    const level = clamp(1 - levelDb / NOISE_FLOOR_DB, 0, 1);
    setMeter(({ levels }) => ({ durationSec, levels: [...levels, level].slice(-LEVEL_COUNT) }));
  }

  async function startRecording(): Promise<void> {
    const replacedFile = lastResult?.file ?? null;
    const attachments = form.attachments.filter((file) => file.id !== replacedFile?.id);
    isStopRequestedRef.current = false;
    setError(null);
    setMeter(EMPTY_METER);
    setPhase("starting");
    try {
      const recording = await recordAudio(context, { ...form, attachments }, playback, updateMeter);
      recordingRef.current = recording;
      setPhase("recording");
      if (isStopRequestedRef.current) recording.stop("interrupted");

      const result = await recording.result;
      onRecorded(result.file, replacedFile);
      setLastResult(result);
    } catch (recordingError) {
      setError(toError(recordingError));
    } finally {
      recordingRef.current = null;
      setPhase("idle");
    }
  }

  function stopRecording(reason: StopReason): void {
    isStopRequestedRef.current = true;
    if (!recordingRef.current) return;
    setPhase("stopping");
    recordingRef.current.stop(reason);
  }

  // Android's permission dialog also reports `background`, before there is a recording to stop.
  useAppStateChange((status) => {
    if (status === "background" && recordingRef.current) stopRecording("interrupted");
  });

  return { phase, meter, lastResult, error, startRecording, stopRecording };
}
