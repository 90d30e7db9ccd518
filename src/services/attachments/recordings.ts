import type { AttachmentFile } from "@/domain/attachment";
import { type AttachmentForm, MAX_RECORDING_BYTES } from "@/domain/attachmentLimits";
import { getExtension } from "@/domain/fileNames";
import { MAX_RECORDING_SECONDS } from "@/domain/limits";
import type { Playback, RecordingStatus } from "@/platform/playback/types";

import { assertCanAttach } from "./assertCanAttach";
import { storeMedia } from "./storeMedia";
import { getCurrentTime, type ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

const STATUS_INTERVAL_MS = 100;

export type StopReason = "requested" | "interrupted" | "limitReached";

export interface Recording {
  /** Ends the recording. Calls after the first have no effect. */
  stop(reason: StopReason): void;
  /** Resolves once the recording has ended, for any reason, and is in the media directory. */
  result: Promise<{ file: AttachmentFile; stopReason: StopReason }>;
}

/**
 * Records until `stop`, an interruption or `MAX_RECORDING_SECONDS`. Membership and the space for
 * a recording of maximum length are checked before it starts, so a finished one is never refused.
 */
export async function recordAudio(
  context: ServiceContext,
  form: AttachmentForm,
  playback: Pick<Playback, "startRecording">,
  onStatus: (status: RecordingStatus) => void,
): Promise<Recording> {
  await assertCanAttach(context, form, "audio");
  await assertFreeSpace(context, MAX_RECORDING_BYTES);
  const session = await playback.startRecording();

  let stop: Recording["stop"] = () => {};
  const stopRequest = new Promise<StopReason>((resolve) => (stop = resolve));
  const timer = setInterval(() => {
    const status = session.getStatus();
    onStatus(status);
    if (status.durationSec >= MAX_RECORDING_SECONDS) stop("limitReached");
    else if (!status.isRecording) stop("interrupted");
  }, STATUS_INTERVAL_MS);

  async function storeRecording(stopReason: StopReason): Recording["result"] {
    clearInterval(timer);
    const { uri, mimeType, durationSec } = await session.stop();
    const file = await storeMedia(
      context,
      {
        type: "audio",
        fileName: `Voice note ${getCurrentTime(context).today}.${getExtension(uri)}`,
        mimeType,
        durationSec: Math.min(durationSec, MAX_RECORDING_SECONDS),
      },
      (destinationUri) => context.fileSystem.moveFile(uri, destinationUri),
    );
    return { file, stopReason };
  }

  return { stop, result: stopRequest.then(storeRecording) };
}
