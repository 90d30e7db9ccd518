import { toDateTime, toLocalDate, toLocalTime } from "@/domain/dates";
import type { DateTimePicker, DateTimePickerProps } from "@/platform/dateTimePicker/types";

function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, colorScheme, onChange } = props;

  function handleInput(input: HTMLInputElement): void {
    if (input.value === "" || !input.validity.valid) return;
    onChange(
      mode === "date"
        ? toDateTime(input.value, toLocalTime(value))
        : toDateTime(toLocalDate(value), input.value),
    );
  }

  return (
    <input
      type={mode}
      aria-label={mode === "date" ? "Date" : "Time"}
      defaultValue={mode === "date" ? toLocalDate(value) : toLocalTime(value)}
      min={minimumDate && toLocalDate(minimumDate)}
      max={maximumDate && toLocalDate(maximumDate)}
      onChange={(event) => handleInput(event.target)}
      style={{ colorScheme, font: "20px sans-serif", padding: 14, border: 0, borderRadius: 16 }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: "inline",
  Component: BrowserDateTimePicker,
};
