import clamp from "lodash/clamp";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { formatDuration } from "@/domain/attachmentLabels";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES } from "@/theme/tokens";

const THUMB_SIZE = 11;
const ACCESSIBILITY_STEP_SEC = 10;

interface SeekBarProps {
  title: string;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** A title, a track and the time. The whole block is the touch target for a tap or a drag. */
export function SeekBar({ title, positionSec, durationSec, onSeek }: SeekBarProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const displayedSec = Math.min(dragSec ?? positionSec, durationSec);
  const percent = durationSec > 0 ? (displayedSec / durationSec) * 100 : 0;
  const timeText = `${formatDuration(displayedSec)} of ${formatDuration(durationSec)}`;
  const toSeconds = (x: number) => clamp(x / width, 0, 1) * durationSec;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setDragSec(toSeconds(x)))
    .onEnd(({ x }) => onSeek(toSeconds(x)))
    .onFinalize(() => setDragSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onStart(({ x }) => onSeek(toSeconds(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(displayedSec)}
        aria-valuetext={timeText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === "increment" ? 1 : -1;
          onSeek(clamp(positionSec + direction * ACCESSIBILITY_STEP_SEC, 0, durationSec));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.container}
      >
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View
            style={[styles.elapsed, { width: `${percent}%`, backgroundColor: colors.primary }]}
          />
          <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {timeText}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: SIZES.touchTarget, gap: 5 },
  track: { height: 4, flexDirection: "row", alignItems: "center", borderRadius: RADII.pill },
  elapsed: { height: "100%", flexShrink: 1, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, marginStart: -2, borderRadius: RADII.pill },
  time: { fontVariant: ["tabular-nums"] },
});
