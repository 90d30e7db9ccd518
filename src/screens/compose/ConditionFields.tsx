import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { MoodPicker } from "@/components/MoodPicker";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TextField } from "@/components/TextField";
import { LETTER_KIND_NAMES } from "@/domain/letterLabels";
import { MAX_GOAL_LENGTH } from "@/domain/limits";
import { SPACING } from "@/theme/tokens";

import type { DraftStore } from "./draftStore";
import { FieldError } from "./FieldError";
import { UnlockDateField } from "./UnlockDateField";
import { useFieldError } from "./useFieldError";
import type { FormScroll } from "./useFormScroll";

const KIND_OPTIONS = [
  { value: "date", label: LETTER_KIND_NAMES.date, icon: "calendar-outline" },
  { value: "mood", label: LETTER_KIND_NAMES.mood, icon: "happy-outline" },
  { value: "event", label: LETTER_KIND_NAMES.event, icon: "flag-outline" },
] as const;

/** The letter's kind, and the date, mood or goal that unlocks it. */
export function ConditionFields({ store, scroll }: { store: DraftStore; scroll: FormScroll }) {
  const kind = useStore(store, (state) => state.draft.kind);
  const unlockDate = useStore(store, (state) => state.draft.unlockDate);
  const unlockMood = useStore(store, (state) => state.draft.unlockMood);
  const goalText = useStore(store, (state) => state.draft.goalText ?? "");
  const updateDraft = useStore(store, (state) => state.updateDraft);
  const error = useFieldError(store, "condition");

  return (
    <>
      <SectionLabel>Opens</SectionLabel>
      <SegmentedControl
        label="What opens this letter"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => updateDraft({ kind: value })}
      />
      <View ref={(view) => scroll.registerTarget("condition", view)}>
        {kind === "date" && (
          <UnlockDateField
            value={unlockDate}
            error={error}
            onChange={(value) => updateDraft({ unlockDate: value })}
          />
        )}
        {kind === "mood" && (
          <Card style={styles.moodCard}>
            <View>
              <AppText variant="bodyStrong">When I next feel…</AppText>
              {error === null && (
                <AppText variant="caption" color="textSecondary">
                  A check-in with this mood opens it, from tomorrow on.
                </AppText>
              )}
              <FieldError message={error} />
            </View>
            <MoodPicker
              value={unlockMood}
              onChange={(value) => updateDraft({ unlockMood: value })}
            />
          </Card>
        )}
        {kind === "event" && (
          <Card>
            <TextField
              label="Your goal"
              placeholder="Run my first 10K"
              hint="It opens when you mark this completed."
              error={error}
              counter={{ count: goalText.trim().length, limit: MAX_GOAL_LENGTH }}
              multiline
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              value={goalText}
              onChangeText={(text) => updateDraft({ goalText: text })}
              onFocus={() => scroll.scrollToTarget("condition")}
              style={styles.goalInput}
            />
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  moodCard: { gap: SPACING.md },
  goalInput: { minHeight: 68 },
});
