import { TextInput } from "react-native";

import { toDateTime, toLocalDate } from "@/domain/dates";
import type { DateTimePicker, DateTimePickerProps } from "@/platform/dateTimePicker/types";

/** A field labelled "Date" that takes `YYYY-MM-DD`, or "Time" that takes `HH:mm`. */
function StubDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={mode === "date" ? "Date" : "Time"}
      onChangeText={(text) =>
        onChange(mode === "date" ? toDateTime(text, "12:00") : toDateTime(toLocalDate(value), text))
      }
    />
  );
}

export const stubDateTimePicker: DateTimePicker = {
  presentation: "inline",
  Component: StubDateTimePicker,
};
