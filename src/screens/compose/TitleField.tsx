import { StyleSheet, TextInput, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { useTheme } from "@/theme/ThemeProvider";
import { SIZES, TYPOGRAPHY } from "@/theme/tokens";

import type { DraftStore } from "./draftStore";
import { FieldError } from "./FieldError";
import { useFieldError } from "./useFieldError";

const MAX_FONT_SCALE = 1.5;

interface TitleFieldProps {
  store: DraftStore;
  onFocus(): void;
  onSubmit(): void;
}

export function TitleField({ store, onFocus, onSubmit }: TitleFieldProps) {
  const { colors, colorScheme } = useTheme();
  const title = useStore(store, (state) => state.draft.title);
  const error = useFieldError(store, "title");

  return (
    <View>
      <View>
        {/* An invisible copy of the title gives the input the height of its wrapped lines. */}
        <AppText
          aria-hidden
          variant="paperTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.invisible]}
        >
          {`${title}\u200b`}
        </AppText>
        <TextInput
          aria-label="Title"
          accessibilityHint={error ?? undefined}
          placeholder="Title"
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          returnKeyType="next"
          submitBehavior="submit"
          value={title}
          onChangeText={(text) =>
            store.getState().updateDraft({ title: text.replace(/[\r\n]+/g, " ") })
          }
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
          style={[
            StyleSheet.absoluteFill,
            styles.text,
            styles.input,
            { color: colors.textPrimary },
          ]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, paddingTop: 6, paddingBottom: 7 },
  invisible: { opacity: 0 },
  input: {
    ...TYPOGRAPHY.paperTitle,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
