import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Envelope } from "@/components/Envelope";
import { useConfirm } from "@/components/overlay/useConfirm";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { LetterSummary } from "@/domain/letter";
import { formatCondition } from "@/domain/letterLabels";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { completeGoal } from "@/services/letters/unlockLetters";
import { SPACING } from "@/theme/tokens";

import { ConditionCard } from "./ConditionCard";

const MAX_ENVELOPE_WIDTH = 290;

interface SealedLetterProps {
  /** A sealed letter, or one that unlocked while this screen was shown. */
  letter: LetterSummary;
  menu: ReactNode;
  onOpen: () => void;
}

export function SealedLetter({ letter, menu, onOpen }: SealedLetterProps) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const { width, height } = useWindowDimensions();
  const isSealed = letter.state === "sealed";
  const showsDate = isSealed && letter.kind === "date";

  const goalCompletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Is your goal done?",
      message: "Your letter opens now, and it can’t be sealed again.",
      confirmLabel: "Yes, open it",
      cancelLabel: "Not yet",
    });
    if (!isConfirmed) return;
    await completeGoal(context, letter.id);
    onOpen();
  });

  function renderAction() {
    if (!isSealed) return <Button label="Open letter" onPress={onOpen} />;
    if (letter.kind !== "event") return null;
    return <Button label="Mark goal completed" onPress={goalCompletion.run} />;
  }

  return (
    <Screen
      header={<ScreenHeader leading="back" trailing={menu} />}
      footer={renderAction()}
      contentStyle={styles.content}
    >
      <View style={styles.envelope}>
        <Envelope
          kind={letter.kind}
          state="sealed"
          width={Math.min(MAX_ENVELOPE_WIDTH, width * 0.74, height * 0.38)}
        />
      </View>
      <AppText
        variant="headline"
        align="center"
        aria-live="polite"
        // At large text sizes a wrapped date would break at a hyphen.
        numberOfLines={showsDate ? 1 : 0}
        adjustsFontSizeToFit={showsDate}
      >
        {isSealed ? formatCondition(letter) : "Your letter is ready to open"}
      </AppText>
      {isSealed && <ConditionCard letter={letter} />}
      <View style={styles.spacer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  envelope: {
    flexGrow: 2,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: SPACING.lg,
  },
  spacer: { flexGrow: 3 },
});
