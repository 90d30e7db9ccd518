import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FooterActions } from "@/components/FooterActions";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/overlay/Sheet";
import { useConfirm } from "@/components/overlay/useConfirm";
import type { AttachmentFile } from "@/domain/attachment";
import type { AttachmentForm } from "@/domain/attachmentLimits";
import { getErrorCode, getErrorMessage } from "@/domain/errors";
import { useAdapters } from "@/platform/AdaptersContext";
import type { StopReason } from "@/services/attachments/recordings";
import { SPACING } from "@/theme/tokens";

import { AudioPlayer } from "./AudioPlayer";
import { RecorderControls } from "./RecorderControls";
import { pauseAudio } from "./useAudioPlayback";
import { useRecorder } from "./useRecorder";
import { useScreenBlur } from "./useScreenBlur";

const STOP_MESSAGES: Record<StopReason, string> = {
  requested: "Added to your letter.",
  interrupted: "Recording was interrupted. Everything up to then is in your letter.",
  limitReached: "Recording stopped at 30 minutes. It’s all in your letter.",
};

interface RecorderSheetProps {
  form: AttachmentForm;
  onRecorded: (file: AttachmentFile, replacedFile: AttachmentFile | null) => void;
  onClose: () => void;
}

/** Open while mounted. Closing it stops a recording and keeps it. */
export function RecorderSheet({ form, onRecorded, onClose }: RecorderSheetProps) {
  const { system } = useAdapters();
  const confirm = useConfirm();
  const { phase, meter, lastResult, error, startRecording, stopRecording } = useRecorder(
    form,
    onRecorded,
  );
  const [isClosing, setIsClosing] = useState(false);
  const reviewedResult = phase === "idle" ? lastResult : null;

  // The sheet stays until the recording is in the form, and stays open to show a failure.
  const finishClosing = useEffectEvent(onClose);
  useEffect(() => {
    if (isClosing && phase === "idle" && !error) finishClosing();
  }, [error, isClosing, phase]);

  function closeSheet(): void {
    pauseAudio();
    if (phase === "idle") return onClose();
    setIsClosing(true);
    stopRecording("requested");
  }

  function handleStart(): void {
    setIsClosing(false);
    system.playHaptic("selection");
    void startRecording();
  }

  async function confirmReplacement(): Promise<void> {
    pauseAudio();
    const isConfirmed = await confirm({
      title: "Record again?",
      message: "The new recording will replace this one.",
      confirmLabel: "Replace",
      isDestructive: true,
    });
    if (isConfirmed) handleStart();
  }

  useScreenBlur(closeSheet);

  return (
    <Sheet
      visible
      title="Record your voice"
      onClose={closeSheet}
      footer={
        reviewedResult && (
          <FooterActions>
            <Button variant="secondary" label="Record again" onPress={confirmReplacement} />
            <Button label="Done" onPress={closeSheet} />
          </FooterActions>
        )
      }
    >
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={
            getErrorCode(error) === "MICROPHONE_DENIED"
              ? { label: "Open settings", onPress: system.openSettings }
              : undefined
          }
        />
      )}
      {reviewedResult ? (
        <>
          <View style={styles.player}>
            <AudioPlayer
              key={reviewedResult.file.id}
              file={reviewedResult.file}
              title="Your recording"
            />
          </View>
          <Notice
            tone={reviewedResult.stopReason === "requested" ? "success" : "warning"}
            message={STOP_MESSAGES[reviewedResult.stopReason]}
          />
        </>
      ) : (
        <RecorderControls
          phase={phase}
          meter={meter}
          onStart={handleStart}
          onStop={() => stopRecording("requested")}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
