import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DateTimeSheet } from "@/components/DateTimeSheet";
import { IconButton } from "@/components/IconButton";
import { MoodPicker } from "@/components/MoodPicker";
import { navigateBack } from "@/components/navigateBack";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { TextField } from "@/components/TextField";
import type { LocalDate } from "@/domain/dates";
import { getNoteError, type Entry } from "@/domain/entry";
import { ERROR_MESSAGES } from "@/domain/errors";
import { MAX_NOTE_LENGTH } from "@/domain/limits";
import type { MoodKey } from "@/domain/moods";
import { useAdapters } from "@/platform/AdaptersContext";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { EventTagField } from "./EventTagField";
import { LocationField } from "./LocationField";
import { UnlockedLettersSheet } from "./UnlockedLettersSheet";
import { useEntryForm } from "./useEntryForm";
import { AttachmentEditor } from "../attachments/AttachmentEditor";
import { formatDayHeading } from "../journal/dayLabels";

const NOTE_COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.9;

interface EntryFormProps {
  /** Null for a new entry. */
  entry: Entry | null;
  /** Null for today. */
  initialDate: LocalDate | null;
}

export function EntryForm({ entry, initialDate }: EntryFormProps) {
  const today = useToday();
  const { system } = useAdapters();
  const form = useEntryForm(entry, initialDate ?? today);
  const { values, updateValues } = form;
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const noteError = getNoteError(values.note);
  const noteCounter = { count: values.note.length, limit: MAX_NOTE_LENGTH };

  function selectMood(mood: MoodKey): void {
    system.playHaptic("selection");
    updateValues({ mood });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          overline={formatDayHeading(values.date, today)}
          title={entry ? "Check-in" : "Check in"}
          trailing={
            <IconButton
              icon="calendar-outline"
              label="Change day"
              onPress={() => setIsDatePickerOpen(true)}
            />
          }
        />
      }
      footer={
        <Button
          label="Save"
          isBusy={form.save.isRunning}
          disabled={form.isAddingPhotos || isLocating || form.remove.isRunning}
          onPress={form.save.run}
        />
      }
    >
      <Card style={styles.moodCard}>
        <AppText role="heading" variant="bodyStrong" style={styles.moodText}>
          {values.date < today ? "How did you feel?" : "How do you feel?"}
        </AppText>
        <MoodPicker value={values.mood} onChange={selectMood} />
        {form.isMoodMissing && (
          <AppText role="alert" variant="caption" color="danger" style={styles.moodText}>
            A check-in needs a mood.
          </AppText>
        )}
      </Card>
      <TextField
        label="Note"
        isLabelHidden
        multiline
        scrollEnabled={false}
        placeholder="What’s on your mind?"
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        error={noteError && ERROR_MESSAGES[noteError]}
        counter={noteCounter.count >= NOTE_COUNTER_THRESHOLD ? noteCounter : undefined}
      />
      <EventTagField values={values} onChange={updateValues} />
      <AttachmentEditor
        ownerType="entry"
        attachments={values.photos}
        onChange={(photos) => updateValues({ photos })}
        onBusyChange={form.setIsAddingPhotos}
      />
      <LocationField
        value={values.location}
        onChange={(location) => updateValues({ location })}
        isLocating={isLocating}
        onLocatingChange={setIsLocating}
      />
      {entry && (
        <Button
          label="Delete check-in"
          icon="trash-outline"
          variant="plain"
          disabled={form.save.isRunning}
          onPress={form.remove.run}
        />
      )}
      {isDatePickerOpen && (
        <DateTimeSheet
          mode="date"
          title="Day of this check-in"
          value={values.date}
          maximumDate={today}
          onConfirm={(date) => updateValues({ date })}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
      <UnlockedLettersSheet letters={form.unlockedLetters} onClose={navigateBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  moodCard: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  moodText: { paddingHorizontal: 6 },
});
