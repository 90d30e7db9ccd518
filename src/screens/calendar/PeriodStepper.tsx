import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { PressableScale } from "@/components/PressableScale";
import { COMPACT_WIDTH, SPACING } from "@/theme/tokens";

interface PeriodStepperProps {
  title: string;
  /** Completes the arrows' labels, as in "Previous month". */
  stepName: string;
  onStep(direction: -1 | 1): void;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void } | undefined;
}

export function PeriodStepper({ title, stepName, onStep, titleAction }: PeriodStepperProps) {
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const titleText = (
    <AppText
      variant={isCompact ? "button" : "heading"}
      maxFontSizeMultiplier={1.5}
      align="center"
      numberOfLines={2}
      style={styles.titleText}
    >
      {title}
    </AppText>
  );

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${stepName}`}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <PressableScale
          role="button"
          label={`${title}. ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </PressableScale>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon="chevron-forward"
        label={`Next ${stepName}`}
        isRepeatable
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  titleText: { flexShrink: 1 },
});
