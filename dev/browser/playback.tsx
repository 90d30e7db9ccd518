import { AppError } from "@/domain/errors";
import type {
  AudioListener,
  AudioSession,
  PlaybackAdapters,
  RecordingSession,
  VideoPlayerProps,
} from "@/platform/playback/types";

import { browserFileSystem, writeBlob } from "./fileSystem";

async function startRecording(): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause) => {
    const code = cause.name === "NotAllowedError" ? "MICROPHONE_DENIED" : "RECORDING_UNAVAILABLE";
    throw new AppError(code, `getUserMedia rejected with ${cause.name}`, { cause });
  });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const recorder = new MediaRecorder(stream, { mimeType: "audio/webm" });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  recorder.start();
  const startMs = performance.now();
  const getDurationSec = () => (performance.now() - startMs) / 1000;

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      return {
        isRecording: recorder.state === "recording",
        durationSec: getDurationSec(),
        levelDb: 20 * Math.log10(Math.max(1e-8, ...samples)),
      };
    },
    async stop() {
      const durationSec = getDurationSec();
      const uri = browserFileSystem.getCacheUri(`recordings/${crypto.randomUUID()}.webm`);
      recorder.stop();
      await writeBlob(uri, await recordedBlob);
      stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      return { uri, mimeType: "audio/webm", durationSec };
    },
  };
}

function playAudio(uri: string, startSec: number, listener: AudioListener): AudioSession {
  const audio = Object.assign(new Audio(uri), { currentTime: startSec });
  const controller = new AbortController();
  const { signal } = controller;
  audio.addEventListener("timeupdate", () => listener.onProgress(audio.currentTime), { signal });
  audio.addEventListener("ended", () => listener.onEnd(), { signal });
  audio.play().catch((error: unknown) => signal.aborted || listener.onError(error));

  return {
    seekTo: (positionSec) => void (audio.currentTime = positionSec),
    stop() {
      controller.abort();
      audio.pause();
    },
  };
}

function VideoPlayer({ uri, onError }: VideoPlayerProps) {
  return (
    <video
      src={uri}
      autoPlay
      controls
      onError={(event) => onError(new Error(event.currentTarget.error?.message))}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}

export function createBrowserPlaybackAdapters(): PlaybackAdapters {
  return { playback: { startRecording, playAudio, VideoPlayer } };
}
