import { useState } from "react";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/overlay/Dialog";
import { TextField } from "@/components/TextField";
import { normalizeRecoveryKey } from "@/domain/backup/recoveryKey";
import { ERROR_MESSAGES } from "@/domain/errors";

export interface RecoveryKeyPromptProps {
  /** The previous answer, which stays in the field so that a typo can be corrected. */
  rejectedKey: string | undefined;
  /** Receives null on Cancel. */
  onAnswer(recoveryKey: string | null): void;
}

export function RecoveryKeyPrompt({ rejectedKey, onAnswer }: RecoveryKeyPromptProps) {
  const [text, setText] = useState(rejectedKey ?? "");
  const canSubmit = normalizeRecoveryKey(text) !== "";

  return (
    <Dialog
      visible
      title="Enter your recovery key"
      message="This backup is encrypted. You saved its key when you turned encryption on."
      onClose={() => onAnswer(null)}
      actions={
        <>
          <Button label="Unlock backup" disabled={!canSubmit} onPress={() => onAnswer(text)} />
          <Button label="Cancel" variant="secondary" onPress={() => onAnswer(null)} />
        </>
      }
    >
      <TextField
        label="Recovery key"
        value={text}
        onChangeText={setText}
        error={text === rejectedKey ? ERROR_MESSAGES.BACKUP_KEY_WRONG : null}
        hint="Capitals, spaces and dashes don’t matter."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={() => canSubmit && onAnswer(text)}
      />
    </Dialog>
  );
}
