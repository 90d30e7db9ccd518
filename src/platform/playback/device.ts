import { playAudio } from "./playAudio";
import { startRecording } from "./startRecording";
import type { PlaybackAdapters } from "./types";
import { VideoPlayer } from "./VideoPlayer";

export function createPlaybackAdapters(): PlaybackAdapters {
  return { playback: { startRecording, playAudio, VideoPlayer } };
}
