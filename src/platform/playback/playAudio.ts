import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { keepScreenAwake } from "./keepScreenAwake";
import type { AudioListener, AudioSession } from "./types";

const UPDATE_INTERVAL_MS = 200;
/** iOS can report the pause at the end of a file before it reports `didJustFinish`. */
const END_TOLERANCE_SEC = 0.1;

export function playAudio(uri: string, startSec: number, listener: AudioListener): AudioSession {
  // Otherwise iOS deactivates the audio session 100 ms after `pause`, which stops the next player.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const allowScreenSleep = keepScreenAwake();
  let state: "loading" | "starting" | "playing" | "stopped" = "loading";
  let targetSec = startSec;
  const isStopped = () => state === "stopped";

  // Without zero tolerances, iOS may land anywhere in the file.
  const seekToTarget = () => player.seekTo(targetSec, 0, 0);

  function reportError(error: unknown): void {
    if (!isStopped()) listener.onError(error);
  }

  async function startPlayback(): Promise<void> {
    state = "starting";
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    if (!isStopped()) await seekToTarget();
    if (!isStopped()) player.play();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) return reportError(new Error(status.error));
    if (state === "loading") {
      if (status.isLoaded) startPlayback().catch(reportError);
    } else if (status.didJustFinish) {
      listener.onEnd();
    } else if (status.playing) {
      state = "playing";
      listener.onProgress(status.currentTime);
    } else if (state === "playing" && status.timeControlStatus === "paused") {
      if (status.currentTime >= status.duration - END_TOLERANCE_SEC) listener.onEnd();
      else listener.onInterrupt();
    }
  }

  const subscription = player.addListener("playbackStatusUpdate", handleStatus);

  return {
    seekTo(positionSec) {
      targetSec = positionSec;
      if (state !== "loading") seekToTarget().catch(reportError);
    },
    stop() {
      state = "stopped";
      subscription.remove();
      allowScreenSleep();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
