import { randomUUID } from "node:crypto";
import { View } from "react-native";

import { AppError } from "@/domain/errors";
import type { FileSystem } from "@/platform/fileSystem/types";
import type {
  AudioListener,
  Playback,
  PlaybackAdapters,
  VideoPlayerProps,
} from "@/platform/playback/types";
import { writeFileBytes } from "@/services/storage/fileContents";

interface PlayingAudio {
  uri: string;
  positionSec: number;
  listener: AudioListener;
}

function VideoPlayer(props: VideoPlayerProps) {
  return <View testID="video-player" {...props} />;
}

export function createTestPlaybackAdapters(fileSystem: FileSystem) {
  /** A test sets `durationSec` to record, and clears `isRecording` to simulate a call. */
  const microphone = { isAllowed: true, isRecording: false, durationSec: 0 };
  const playingAudio: PlayingAudio[] = [];

  const playback: Playback = {
    async startRecording() {
      if (!microphone.isAllowed) throw new AppError("MICROPHONE_DENIED", "isAllowed is false");
      Object.assign(microphone, { isRecording: true, durationSec: 1 });
      return {
        getStatus: () => ({ ...microphone, levelDb: -20 }),
        async stop() {
          microphone.isRecording = false;
          const uri = fileSystem.getCacheUri(`recordings/${randomUUID()}.m4a`);
          await writeFileBytes(fileSystem, uri, new Uint8Array([4, 5, 6]));
          return { uri, mimeType: "audio/mp4", durationSec: microphone.durationSec };
        },
      };
    },
    playAudio(uri, startSec, listener) {
      const audio = { uri, positionSec: startSec, listener };
      playingAudio.push(audio);
      return {
        seekTo: (positionSec) => void (audio.positionSec = positionSec),
        stop: () => void playingAudio.splice(playingAudio.indexOf(audio), 1),
      };
    },
    VideoPlayer,
  };

  const testPlayback = { ...playback, microphone, playingAudio };
  return { playback: testPlayback } satisfies PlaybackAdapters;
}
