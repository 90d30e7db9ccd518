import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { DateTimeSheet } from "@/components/DateTimeSheet";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { addToDate, formatDate, getDateDifference, type LocalDate } from "@/domain/dates";
import { formatCount } from "@/domain/text";
import { useToday } from "@/state/today";
import { SPACING } from "@/theme/tokens";

import { FieldError } from "./FieldError";

const PRESETS = [
  { label: "Tomorrow", amount: 1, unit: "day" },
  { label: "1 month", amount: 1, unit: "month" },
  { label: "1 year", amount: 1, unit: "year" },
  { label: "5 years", amount: 5, unit: "year" },
  { label: "10 years", amount: 10, unit: "year" },
] as const;

interface UnlockDateFieldProps {
  value: LocalDate | null;
  error: string | null;
  onChange(value: LocalDate): void;
}

export function UnlockDateField({ value, error, onChange }: UnlockDateFieldProps) {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tomorrow = addToDate(today, 1, "day");
  const dateLabel = value ? formatDate(value, "full") : "Choose a day";
  const caption = value
    ? `${formatCount(getDateDifference(today, value, "day"), "day")} from today`
    : "Any day from tomorrow on";

  return (
    <Card style={styles.card}>
      <PressableScale
        role="button"
        label={`Opening day: ${dateLabel}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{dateLabel}</AppText>
          {error === null && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          <FieldError message={error} />
        </View>
        <Icon name="chevron-forward" />
      </PressableScale>
      <ChipRow isScrollable>
        {PRESETS.map(({ label, amount, unit }) => {
          const date = addToDate(today, amount, unit);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ChipRow>
      {isPickerOpen && (
        <DateTimeSheet
          mode="date"
          title="Opening day"
          value={value !== null && value > today ? value : tomorrow}
          minimumDate={tomorrow}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
