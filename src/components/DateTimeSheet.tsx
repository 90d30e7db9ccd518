import { useState } from "react";

import {
  toDateTime,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from "@/domain/dates";
import { useAdapters } from "@/platform/AdaptersContext";
import { useTheme } from "@/theme/ThemeProvider";

import { Button } from "./Button";
import { Sheet } from "./overlay/Sheet";

/** Noon exists on every day, unlike midnight where the clocks change at 00:00. */
const NOON = "12:00";
/** Carries a time of day to the picker. No time zone changed its clocks on this day. */
const REFERENCE_DATE = "2001-01-10";

interface DateTimeSheetProps {
  mode: "date" | "time";
  title: string;
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate | undefined;
  maximumDate?: LocalDate | undefined;
  onConfirm(value: LocalDate | LocalTime): void;
  /** Called on a dismissal, and after `onConfirm`. */
  onClose(): void;
}

/** The system's date or time picker. It is open for as long as it is mounted. */
export function DateTimeSheet(props: DateTimeSheetProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onClose } = props;
  const { presentation, Component: Picker } = useAdapters().dateTimePicker;
  const { colors, colorScheme } = useTheme();
  const [selection, setSelection] = useState(() =>
    mode === "date" ? toDateTime(value, NOON) : toDateTime(REFERENCE_DATE, value),
  );

  function confirmSelection(date: Date): void {
    onConfirm(mode === "date" ? toLocalDate(date) : toLocalTime(date));
    onClose();
  }

  const picker = (
    <Picker
      mode={mode}
      value={selection}
      minimumDate={minimumDate ? toDateTime(minimumDate, "00:00") : undefined}
      maximumDate={maximumDate ? toDateTime(maximumDate, "23:59") : undefined}
      colorScheme={colorScheme}
      accentColor={colors.accent}
      onChange={presentation === "dialog" ? confirmSelection : setSelection}
      onDismiss={onClose}
    />
  );

  if (presentation === "dialog") return picker;
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmSelection(selection)} />}
    >
      {picker}
    </Sheet>
  );
}
