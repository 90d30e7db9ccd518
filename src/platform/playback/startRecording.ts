import {
  AudioModule,
  type AudioRecorder,
  RecordingPresets,
  type RecordingStatus as NativeRecordingStatus,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { RECORDING_BIT_RATE } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";

import { keepScreenAwake } from "./keepScreenAwake";
import type { RecordingSession, RecordingStatus } from "./types";

const SILENCE_DB = -160;

/** Mono AAC in MPEG-4. The native class reads its platform's options from the top level. */
function createRecorder(): AudioRecorder {
  const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: RECORDING_BIT_RATE,
    isMeteringEnabled: true,
    ...(Platform.OS === "ios" ? ios : android),
  });
}

function waitForStatusUpdate(recorder: AudioRecorder): Promise<NativeRecordingStatus> {
  return new Promise((resolve) => recorder.addListener("recordingStatusUpdate", resolve));
}

async function finishFile(recorder: AudioRecorder): Promise<void> {
  // Android's `stop` resolves even when the file is invalid. The event after it has the result.
  const statusUpdate = Platform.OS === "android" ? waitForStatusUpdate(recorder) : null;
  await recorder.stop();
  const status = await statusUpdate;
  if (status?.hasError) throw new Error(`recorder.stop reported error "${status.error}"`);
}

function createSession(recorder: AudioRecorder, uri: string): RecordingSession {
  const allowScreenSleep = keepScreenAwake();
  let durationSec = 0;
  let hasFinished = false;
  recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
    hasFinished ||= isFinished;
  });

  function getStatus(): RecordingStatus {
    const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
    // The native duration resets to 0 when the system ends the recording.
    durationSec = Math.max(durationSec, durationMillis / 1000);
    // During a call, iOS clears the `isRecording` property but may not clear the status field.
    return { isRecording: recorder.isRecording && !hasFinished, durationSec, levelDb: metering };
  }

  return {
    getStatus,
    async stop() {
      try {
        const recordedAudio = { uri, mimeType: "audio/mp4", durationSec: getStatus().durationSec };
        await finishFile(recorder);
        return recordedAudio;
      } catch (cause) {
        throw new AppError("RECORDING_FAILED", `stop failed at durationSec ${durationSec}`, {
          cause,
        });
      } finally {
        allowScreenSleep();
        recorder.release();
      }
    },
  };
}

export async function startRecording(): Promise<RecordingSession> {
  const { granted, status } = await requestRecordingPermissionsAsync();
  if (!granted) {
    throw new AppError("MICROPHONE_DENIED", `microphone permission has status ${status}`);
  }

  let recorder: AudioRecorder | undefined;
  try {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    recorder = createRecorder();
    await recorder.prepareToRecordAsync();
    recorder.record();
    const { isRecording, uri } = recorder;
    if (!isRecording || !uri)
      throw new Error(`recorder has isRecording ${isRecording}, uri ${uri}`);
    return createSession(recorder, uri);
  } catch (cause) {
    recorder?.release();
    throw new AppError("RECORDING_UNAVAILABLE", "the recorder did not start", { cause });
  }
}
