import { type Ref, startTransition, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { RADII, SIZES, SPACING, TYPOGRAPHY } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { useControlColors } from "./Surface";

interface TextFieldProps extends Omit<TextInputProps, "value" | "onChangeText"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null | undefined;
  hint?: string | undefined;
  /** Shown as "count / limit". Unlike `maxLength`, it truncates nothing. */
  counter?: { count: number; limit: number } | undefined;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

/** A labelled input. It takes `TextInput`'s props; `secureTextEntry` adds a reveal button. */
export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  error,
  hint,
  counter,
  icon,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const controlColors = useControlColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [pendingText, setPendingText] = useState<string | null>(null);
  const message = error || hint;

  // Inside an overlay, `value` arrives one commit after the keystroke. Rendering the stale value
  // in between would move the native caret, so the typed text is rendered until `value` updates.
  function handleChangeText(text: string) {
    setPendingText(text);
    onChangeText(text);
    startTransition(() => setPendingText(null));
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary" style={styles.inset}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          controlColors,
          isFocused && { borderColor: colors.textSecondary },
          error ? { borderColor: colors.danger } : null,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textOnControl}
          keyboardAppearance={colorScheme}
          {...inputProps}
          value={pendingText ?? value}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide characters" : "Show characters"}
            isRepeatable
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {message || counter ? (
        <View style={[styles.footer, styles.inset]}>
          <AppText
            role={error ? "alert" : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? "danger" : "textSecondary"}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter && (
            <AppText
              variant="caption"
              color={counter.count > counter.limit ? "danger" : "textSecondary"}
            >
              {`${counter.count.toLocaleString("en-US")} / ${counter.limit.toLocaleString("en-US")}`}
            </AppText>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.xs },
  box: { flexDirection: "row", alignItems: "center", borderRadius: RADII.field, borderWidth: 1 },
  icon: { marginLeft: 14, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 16,
    // The box draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, lineHeight: 22, textAlignVertical: "top" },
  footer: { flexDirection: "row", gap: SPACING.md },
  message: { flex: 1 },
});
