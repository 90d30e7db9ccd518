import type { ComponentType } from "react";

export interface RecordingStatus {
  /** False once the system has paused or ended the recording, as it does for a call. */
  isRecording: boolean;
  durationSec: number;
  /** The input level in dBFS: 0 is the maximum, and -160 is silence. */
  levelDb: number;
}

export interface RecordedAudio {
  /** A file in the cache directory, which the caller moves. */
  uri: string;
  mimeType: string;
  durationSec: number;
}

export interface RecordingSession {
  getStatus(): RecordingStatus;
  /** Finishes the file and frees the microphone. Call it once. Throws `RECORDING_FAILED`. */
  stop(): Promise<RecordedAudio>;
}

export interface AudioListener {
  onProgress(positionSec: number): void;
  /** The system paused playback, as it does for a call or unplugged headphones. */
  onInterrupt(): void;
  onEnd(): void;
  onError(error: unknown): void;
}

export interface AudioSession {
  seekTo(positionSec: number): void;
  /** Stops playback and frees the player. The listener is not called afterwards. */
  stop(): void;
}

export interface VideoPlayerProps {
  uri: string;
  onError(error: unknown): void;
}

export interface Playback {
  /** Asks for the microphone. Throws `MICROPHONE_DENIED` or `RECORDING_UNAVAILABLE`. */
  startRecording(): Promise<RecordingSession>;
  /** Plays `uri` from `startSec`, also when the phone is on silent. */
  playAudio(uri: string, startSec: number, listener: AudioListener): AudioSession;
  /** Fills its parent, plays on mount and draws the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export interface PlaybackAdapters {
  playback: Playback;
}
