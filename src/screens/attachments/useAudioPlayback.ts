import { useEffect, useEffectEvent, useId, useRef, useState } from "react";
import { create } from "zustand";

import type { AttachmentFile } from "@/domain/attachment";
import { AppError } from "@/domain/errors";
import { useShowError } from "@/hooks/useAction";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useAdapters } from "@/platform/AdaptersContext";
import type { AudioSession } from "@/platform/playback/types";

/** Names the one player that is playing, so that starting another pauses it. */
const usePlayingStore = create<{ playerId: string | null }>(() => ({ playerId: null }));

export function pauseAudio(): void {
  usePlayingStore.setState({ playerId: null });
}

/** Plays `file`. A native player exists only while it plays; a pause keeps just the position. */
export function useAudioPlayback(file: AttachmentFile) {
  const { playback, fileSystem } = useAdapters();
  const showError = useShowError();
  const playerId = useId();
  const isPlaying = usePlayingStore((state) => state.playerId === playerId);
  const [positionSec, setPositionSec] = useState(0);
  const sessionRef = useRef<AudioSession | null>(null);

  const startSession = useEffectEvent(() =>
    playback.playAudio(fileSystem.getDocumentUri(file.localUri), positionSec, {
      onProgress: setPositionSec,
      onInterrupt: pauseAudio,
      onEnd() {
        pauseAudio();
        setPositionSec(0);
      },
      onError(cause) {
        pauseAudio();
        showError(
          new AppError("PLAYBACK_FAILED", `localUri ${file.localUri} did not play`, { cause }),
        );
      },
    }),
  );

  useEffect(() => {
    if (!isPlaying) return;
    const session = startSession();
    sessionRef.current = session;
    return () => {
      sessionRef.current = null;
      session.stop();
    };
  }, [isPlaying]);

  // expo-audio would resume on return to the foreground, behind the app lock.
  useAppStateChange((status) => {
    if (status === "background") pauseAudio();
  });

  return {
    isPlaying,
    positionSec,
    togglePlayback: () => usePlayingStore.setState({ playerId: isPlaying ? null : playerId }),
    seekTo(nextPositionSec: number): void {
      setPositionSec(nextPositionSec);
      sessionRef.current?.seekTo(nextPositionSec);
    },
  };
}
