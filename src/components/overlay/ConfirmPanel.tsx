import { useState, type ReactNode } from "react";

import { Button } from "../Button";
import { TextField } from "../TextField";
import { DialogPanel } from "./Dialog";

export interface ConfirmOptions {
  title: string;
  message?: string | undefined;
  /** Shown between the message and the typed confirmation. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A word that the user must type, in any letter case, to enable the confirm button. */
  typedConfirmation?: string;
}

interface ConfirmPanelProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmPanel({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  typedConfirmation,
  onResult,
}: ConfirmPanelProps) {
  const [typedText, setTypedText] = useState("");
  const canConfirm =
    !typedConfirmation || typedText.trim().toUpperCase() === typedConfirmation.toUpperCase();

  return (
    <DialogPanel
      title={title}
      message={message}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            disabled={!canConfirm}
            onPress={() => onResult(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onResult(false)} />
        </>
      }
    >
      {content}
      {typedConfirmation ? (
        <TextField
          label={`Type ${typedConfirmation} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
        />
      ) : null}
    </DialogPanel>
  );
}
