import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Envelope } from "@/components/Envelope";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/overlay/Sheet";
import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import { TextField } from "@/components/TextField";
import { generateRecoveryKey, normalizeRecoveryKey } from "@/domain/backup/recoveryKey";
import type { TargetState } from "@/domain/cloud/targetState";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { chooseEncryption, shareRecoveryKey } from "@/services/cloud/encryption";
import { SPACING } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import type { TargetLabels } from "./targetLabels";
import { RecoveryKeyText } from "../RecoveryKeyText";

const CONFIRMATION_LENGTH = 4;

type Step = "choose" | "save" | "confirm" | "view";

interface EncryptionSheetProps {
  state: TargetState;
  labels: TargetLabels;
  /** Reused when it exists, so that one key opens every backup. */
  storedKey: string | null;
  /** Receives true when a choice was stored. */
  onResult(wasChosen: boolean): void;
}

export function EncryptionSheet({ state, labels, storedKey, onResult }: EncryptionSheetProps) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const isEncrypted = state.encryption === "encrypted";
  const [recoveryKey] = useState(() => storedKey ?? generateRecoveryKey(context.getRandomBytes));
  const [step, setStep] = useState<Step>(isEncrypted && storedKey ? "view" : "choose");
  const [typedEnding, setTypedEnding] = useState("");
  const [rejectedEnding, setRejectedEnding] = useState<string | null>(null);

  const sharing = useAction(() => shareRecoveryKey(context, recoveryKey));

  const acceptance = useAction(async () => {
    const ending = normalizeRecoveryKey(typedEnding).slice(-CONFIRMATION_LENGTH);
    if (ending !== recoveryKey.slice(-CONFIRMATION_LENGTH)) return setRejectedEnding(typedEnding);
    await chooseEncryption(context, state.kind, recoveryKey);
    showToast("New backups will be encrypted.");
    onResult(true);
  });

  const refusal = useAction(async () => {
    if (state.encryption === "plain") return onResult(false);
    const isConfirmed = await confirm({
      title: "Back up without encryption?",
      message: `${labels.readers} will be able to read your letters, even sealed ones, and see your check-ins, photos and places.`,
      confirmLabel: "Don’t encrypt",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await chooseEncryption(context, state.kind, null);
    onResult(true);
  });

  const keyDetails = (
    <>
      <RecoveryKeyText recoveryKey={recoveryKey} />
      <AppText color="textSecondary">
        You’ll need it to restore on a new phone. Write it down or put it in a password manager:
        nobody, not even us, can recover it for you.
      </AppText>
    </>
  );
  const shareButton = (
    <Button label="Save a copy" icon="share-outline" variant="secondary" onPress={sharing.run} />
  );

  const steps: Record<Step, { title: string; content: ReactNode; actions: ReactNode }> = {
    choose: {
      title: "Keep your backups private",
      content: (
        <>
          {!isLargeText && (
            <View style={styles.illustration}>
              <Envelope kind="date" state="sealed" width={132} />
            </View>
          )}
          <AppText color="textSecondary">
            {`Backups are locked on this phone before they go to ${labels.destination}. Only your recovery key opens them.`}
          </AppText>
          {isEncrypted && (
            <Notice
              tone="warning"
              message="The key on this phone can’t be read, so you’ll get a new one. Keep your old key for earlier backups."
            />
          )}
          {state.encryption === "plain" && state.lastBackupAt !== null && (
            <Notice message="Backups you’ve already made stay unencrypted." />
          )}
        </>
      ),
      actions: (
        <>
          <Button
            label="Encrypt backups"
            icon="lock-closed-outline"
            onPress={() => setStep("save")}
          />
          <Button label="Continue without encryption" variant="plain" onPress={refusal.run} />
        </>
      ),
    },
    save: {
      title: "Save your recovery key",
      content: (
        <>
          {keyDetails}
          <AppText variant="caption" color="textSecondary">
            {storedKey
              ? "This is the key you already use."
              : "Had a key before? Keep that one too, for the backups made with it."}
          </AppText>
        </>
      ),
      actions: (
        <>
          {shareButton}
          <Button label="I’ve saved it" onPress={() => setStep("confirm")} />
        </>
      ),
    },
    confirm: {
      title: "Check your copy",
      content: (
        <TextField
          label={`Last ${CONFIRMATION_LENGTH} characters of your key`}
          value={typedEnding}
          onChangeText={setTypedEnding}
          error={
            typedEnding === rejectedEnding ? "That doesn’t match. Look at the key again." : null
          }
          hint="Read them from the copy you just saved."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => acceptance.run()}
        />
      ),
      actions: (
        <>
          <Button
            label="Turn on encryption"
            isBusy={acceptance.isRunning}
            onPress={acceptance.run}
          />
          <Button label="Show the key again" variant="plain" onPress={() => setStep("save")} />
        </>
      ),
    },
    view: {
      title: "Your recovery key",
      content: keyDetails,
      actions: (
        <>
          {shareButton}
          <Button label="Turn off encryption" variant="plain" onPress={refusal.run} />
        </>
      ),
    },
  };
  const { title, content, actions } = steps[step];

  // The key remounts the buttons, so that one step's double-tap guard does not block the next.
  const footer = (
    <View key={step} style={styles.actions}>
      {actions}
    </View>
  );

  return (
    <Sheet visible title={title} footer={footer} onClose={() => onResult(false)}>
      {content}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", paddingVertical: SPACING.sm },
  actions: { gap: SPACING.sm },
});
