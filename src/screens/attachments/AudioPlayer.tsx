import { IconButton } from "@/components/IconButton";
import type { AttachmentFile } from "@/domain/attachment";

import { SeekBar } from "./SeekBar";
import { useAudioPlayback } from "./useAudioPlayback";

/** A play button and a seek bar, for a parent that lays them out in a row. */
export function AudioPlayer({ file, title }: { file: AttachmentFile; title: string }) {
  const { isPlaying, positionSec, togglePlayback, seekTo } = useAudioPlayback(file);

  return (
    <>
      <IconButton
        variant="primary"
        icon={isPlaying ? "pause" : "play"}
        label={`${isPlaying ? "Pause" : "Play"} ${title}`}
        onPress={togglePlayback}
      />
      <SeekBar
        title={title}
        positionSec={positionSec}
        durationSec={file.durationSec ?? positionSec}
        onSeek={seekTo}
      />
    </>
  );
}
