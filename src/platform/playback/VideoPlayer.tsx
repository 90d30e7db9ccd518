import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { StyleSheet } from "react-native";

import type { VideoPlayerProps } from "./types";

export function VideoPlayer({ uri, onError }: VideoPlayerProps) {
  const player = useVideoPlayer({ uri }, (createdPlayer) => createdPlayer.play());
  useEventListener(player, "statusChange", ({ status, error }) => {
    if (status === "error") onError(new Error(error?.message ?? "video player has status error"));
  });

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // The system's own full-screen and floating players would be drawn above the app lock.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      // An Android SurfaceView ignores the overlay's opacity and stacking order.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
