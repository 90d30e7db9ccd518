import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import type { OperationProgress, OperationStep } from "@/services/backup/exclusiveOperation";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

const STEP_LABELS: Record<OperationStep, string> = {
  preparing: "Getting ready",
  archiving: "Packing your journal",
  encrypting: "Encrypting",
  uploading: "Uploading",
  downloading: "Fetching the backup",
  validating: "Checking the backup",
  restoring: "Putting everything back",
  deleting: "Removing everything",
};

export function OperationProgressView({ progress }: { progress: OperationProgress }) {
  const { colors } = useTheme();
  const label = STEP_LABELS[progress.step];

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" aria-live="polite" style={styles.step}>
          {label}
        </AppText>
        {/* Native encryption reports nothing until it ends. */}
        {progress.fraction === 0 ? (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        ) : (
          <AppText color="textSecondary" style={styles.percent}>
            {`${Math.round(progress.fraction * 100)}%`}
          </AppText>
        )}
      </View>
      <ProgressBar progress={progress.fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  step: { flex: 1 },
  percent: { fontVariant: ["tabular-nums"] },
});
