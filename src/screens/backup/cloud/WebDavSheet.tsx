import { useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/overlay/Sheet";
import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import { TextField } from "@/components/TextField";
import type { TargetState } from "@/domain/cloud/targetState";
import { isSameOrigin, validateWebDavLogin, type WebDavLogin } from "@/domain/cloud/webDavLogin";
import { AppError, ERROR_MESSAGES, type ErrorCode } from "@/domain/errors";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import {
  disconnectWebDav,
  testWebDavConnection,
  type Connection,
} from "@/services/cloud/connectTarget";

interface WebDavSheetProps {
  visible: boolean;
  state: TargetState;
  onClose(): void;
  onConnected(connection: Connection): void;
}

/** The WebDAV form. It stays mounted while hidden, so closing it loses nothing that was typed. */
export function WebDavSheet({ visible, state, onClose, onConnected }: WebDavSheetProps) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [edits, setEdits] = useState<Partial<WebDavLogin>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [testError, setTestError] = useState<ErrorCode | null>(null);

  const { webdavUrl, username } = state;
  const login = { url: webdavUrl ?? "", username: username ?? "", password: "", ...edits };
  const fieldErrors = validateWebDavLogin(login, webdavUrl);
  const failureCode = testError ?? state.lastError;

  function resetForm(): void {
    setEdits({});
    setWasSubmitted(false);
    setTestError(null);
    onClose();
  }

  const connectionTest = useAction(async () => {
    setWasSubmitted(true);
    if (Object.keys(fieldErrors).length > 0) return;
    Keyboard.dismiss();
    setTestError(null);
    try {
      const connection = await testWebDavConnection(context, login);
      resetForm();
      showToast("Connected to your server.");
      onConnected(connection);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setTestError(error.code);
    }
  });

  const disconnection = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Remove this server?",
      message: "This phone forgets its address and password. The backups on the server stay.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnectWebDav(context);
    resetForm();
  });

  function getFieldProps(field: keyof WebDavLogin) {
    const errorCode = wasSubmitted ? fieldErrors[field] : undefined;
    return {
      value: login[field],
      onChangeText: (text: string) => setEdits((current) => ({ ...current, [field]: text })),
      error: errorCode && ERROR_MESSAGES[errorCode],
      editable: !connectionTest.isRunning,
      autoCapitalize: "none",
      autoCorrect: false,
    } as const;
  }

  const footer = (
    <Button
      label="Test connection"
      isBusy={connectionTest.isRunning}
      onPress={connectionTest.run}
    />
  );

  return (
    <Sheet visible={visible} title="WebDAV server" onClose={onClose} footer={footer}>
      {failureCode && !connectionTest.isRunning && (
        <Notice tone="error" message={ERROR_MESSAGES[failureCode]} />
      )}
      <TextField
        {...getFieldProps("url")}
        label="Server URL"
        placeholder="https://cloud.example.com/dav"
        hint="Backups go into a DearLater folder at this address."
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <TextField
        {...getFieldProps("username")}
        ref={usernameRef}
        label="Username"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        {...getFieldProps("password")}
        ref={passwordRef}
        label="Password"
        placeholder={isSameOrigin(login.url, webdavUrl) ? "Saved on this phone" : ""}
        hint="Saved securely on this phone once the test passes."
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => connectionTest.run()}
      />
      {(webdavUrl !== null || state.lastStatus === "failed") && (
        <Button
          label="Remove server"
          variant="plain"
          disabled={connectionTest.isRunning}
          onPress={disconnection.run}
        />
      )}
    </Sheet>
  );
}
