import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Envelope } from "@/components/Envelope";
import { formatCount } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { pickReadLetter } from "@/services/letters/reviewLetters";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { navigateToLetter } from "../letters/navigateToLetter";

const ENVELOPE_WIDTH = 64;

interface ReadAgainCardProps {
  readCount: number;
  /** False while unread letters should draw the attention. */
  isPrimary: boolean;
}

export function ReadAgainCard({ readCount, isPrimary }: ReadAgainCardProps) {
  const context = useServiceContext();
  const isLargeText = useIsLargeText();
  const previousId = useRef<string | null>(null);
  const readAgain = useAction(async () => {
    const id = await pickReadLetter(context, previousId.current);
    previousId.current = id;
    navigateToLetter({ id, state: "read" });
  });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">Meet an earlier you</AppText>
          <AppText variant="caption" color="textSecondary">
            {readCount === 1
              ? "Return to the letter you have read."
              : `One of the ${formatCount(readCount, "letter")} you have read, picked at random.`}
          </AppText>
        </View>
        {!isLargeText && <EnvelopeFan />}
      </View>
      <Button
        label="Read again"
        icon="shuffle-outline"
        variant={isPrimary ? "primary" : "secondary"}
        onPress={readAgain.run}
      />
    </Card>
  );
}

function EnvelopeFan() {
  return (
    <View style={styles.fan}>
      <View style={styles.leftEnvelope}>
        <Envelope kind="event" state="read" width={ENVELOPE_WIDTH} />
      </View>
      <View style={styles.rightEnvelope}>
        <Envelope kind="date" state="read" width={ENVELOPE_WIDTH} />
      </View>
      <Envelope kind="mood" state="unlocked" width={ENVELOPE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  fan: { width: 100, alignItems: "center", paddingTop: SPACING.sm },
  leftEnvelope: { position: "absolute", left: 0, top: 0, transform: [{ rotate: "-14deg" }] },
  rightEnvelope: { position: "absolute", right: 0, top: 0, transform: [{ rotate: "14deg" }] },
});
