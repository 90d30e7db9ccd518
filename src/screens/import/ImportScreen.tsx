import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Dialog } from "@/components/overlay/Dialog";
import { useConfirm } from "@/components/overlay/useConfirm";
import { ProgressBar } from "@/components/ProgressBar";
import { formatCount } from "@/domain/text";
import { SPACING } from "@/theme/tokens";

import { ImportLayout } from "./ImportLayout";
import { MoodsStep } from "./MoodsStep";
import { MoodTileRow } from "./MoodTileRow";
import { PreviewStep } from "./PreviewStep";
import { StartStep } from "./StartStep";
import { useDaylioImport } from "./useDaylioImport";

type ImportFlow = ReturnType<typeof useDaylioImport>;

/** Back returns from the moods to the preview, and asks before it discards the chosen moods. */
function useBackGuard({ step, hasChosenMoods, cancelTask, setStep }: ImportFlow): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isGuarded = step.name === "moods" || (step.name === "preview" && hasChosenMoods);

  usePreventRemove(isGuarded, async ({ data }) => {
    cancelTask();
    if (step.name === "moods") return setStep({ ...step, name: "preview" });
    const isConfirmed = await confirm({
      title: "Leave without importing?",
      message: "The moods you matched won’t be remembered.",
      confirmLabel: "Leave",
      cancelLabel: "Stay",
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

interface ProgressStepProps {
  title: string;
  progress: number;
  onCancel: () => void;
}

/** Cancel is not in the footer, where the second tap of a double tap on Import would press it. */
function ProgressStep({ title, progress, onCancel }: ProgressStepProps) {
  return (
    <ImportLayout>
      <View style={styles.progress}>
        <View>
          <EmptyState
            illustration={<MoodTileRow />}
            title={title}
            message="Your journal changes only once everything is in."
          />
        </View>
        <ProgressBar progress={progress} label={title} />
        <Button variant="secondary" label="Cancel" onPress={onCancel} style={styles.cancelButton} />
      </View>
    </ImportLayout>
  );
}

function DoneStep({ importedCount }: { importedCount: number }) {
  return (
    <ImportLayout
      footer={<Button label="Open Timeline" onPress={() => router.dismissTo("/timeline")} />}
    >
      <EmptyState
        illustration={<MoodTileRow />}
        title={`${formatCount(importedCount, "check-in")} added`}
        message="You’ll find your Daylio days in the Calendar and the Timeline."
      />
    </ImportLayout>
  );
}

function CurrentStep({ flow }: { flow: ImportFlow }) {
  const { step, progress } = flow;

  if (progress !== null) {
    const title = step.name === "moods" ? "Adding your days" : "Reading your file";
    return <ProgressStep title={title} progress={progress} onCancel={flow.cancelTask} />;
  }

  switch (step.name) {
    case "start":
      return <StartStep onChooseFile={flow.chooseFile} />;
    case "preview":
      return (
        <PreviewStep
          fileName={step.fileName}
          preview={step.preview}
          onChooseFile={flow.chooseFile}
          onContinue={() => flow.setStep({ ...step, name: "moods" })}
        />
      );
    case "moods":
      return (
        <MoodsStep
          preview={step.preview}
          moodMapping={flow.moodMapping}
          onMapMood={flow.mapMood}
          onImport={() => flow.importRows(step.preview)}
        />
      );
    case "done":
      return <DoneStep importedCount={step.importedCount} />;
  }
}

export function ImportScreen() {
  const flow = useDaylioImport();
  useBackGuard(flow);

  return (
    <>
      <CurrentStep flow={flow} />
      {flow.errorMessage && (
        <Dialog
          visible
          title="Nothing was imported"
          message={flow.errorMessage}
          onClose={flow.clearError}
          actions={<Button label="OK" onPress={flow.clearError} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.xl },
  cancelButton: { marginTop: SPACING.xl },
});
