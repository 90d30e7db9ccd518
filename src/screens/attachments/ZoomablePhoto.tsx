import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { AttachmentFile } from "@/domain/attachment";
import type { ImageSize } from "@/domain/attachmentLimits";

import { Photo } from "./Photo";
import { clampZoom, NO_ZOOM, scaleZoom } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: AttachmentFile;
  size: ImageSize;
  /** While true, a drag moves the photo instead of the pager. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ photo, size, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size);
      zoom.set(clampZoom(scaledZoom, size, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size, aspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const scaledZoom = scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
        zoom.set(withTiming({ ...clampZoom(scaledZoom, size, aspectRatio) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, size]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Photo photo={photo} variant="full" onLoad={setAspectRatio} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
});
