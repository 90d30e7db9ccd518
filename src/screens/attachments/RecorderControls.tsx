import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { formatDuration } from "@/domain/attachmentLabels";
import { MAX_RECORDING_SECONDS } from "@/domain/limits";
import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SPACING } from "@/theme/tokens";

import { LevelMeter } from "./LevelMeter";
import type { useRecorder } from "./useRecorder";

const COUNTDOWN_SEC = 60;
const BUTTON_SIZE = 68;

type RecorderControlsProps = Pick<ReturnType<typeof useRecorder>, "phase" | "meter"> & {
  onStart: () => void;
  onStop: () => void;
};

function getStatusText({ phase, meter }: Pick<RecorderControlsProps, "phase" | "meter">): string {
  if (phase === "idle" || phase === "starting") return "Tap to record, for up to 30 minutes";
  if (phase === "stopping") return "Saving…";
  const remainingSec = Math.max(0, MAX_RECORDING_SECONDS - meter.durationSec);
  return remainingSec <= COUNTDOWN_SEC ? `${formatDuration(remainingSec)} left` : "Recording";
}

/** The timer, the level meter and the record button. */
export function RecorderControls({ phase, meter, onStart, onStop }: RecorderControlsProps) {
  const { colors } = useTheme();
  const hasStarted = phase === "recording" || phase === "stopping";

  return (
    <View style={styles.controls}>
      <View>
        <AppText role="timer" variant="title" align="center" style={styles.timer}>
          {formatDuration(meter.durationSec)}
        </AppText>
        <AppText color={phase === "recording" ? "accent" : "textSecondary"} align="center">
          {getStatusText({ phase, meter })}
        </AppText>
      </View>
      <LevelMeter levels={meter.levels} />
      <PressableScale
        role="button"
        label={hasStarted ? "Stop recording" : "Start recording"}
        disabled={phase === "starting" || phase === "stopping"}
        onPress={hasStarted ? onStop : onStart}
        style={[styles.ring, { borderColor: colors.divider }]}
      >
        <View style={[styles.button, { backgroundColor: colors.accent }]}>
          <Icon name={hasStarted ? "stop" : "mic"} size={28} color="onAccent" />
        </View>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.md },
  timer: { fontSize: 48, lineHeight: 56, fontVariant: ["tabular-nums"] },
  ring: { padding: SPACING.xs, borderWidth: 2, borderRadius: RADII.pill },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
