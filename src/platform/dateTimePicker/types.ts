import type { ComponentType } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date | undefined;
  maximumDate?: Date | undefined;
  colorScheme: "light" | "dark";
  accentColor: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * "inline" draws in place and reports every change. "dialog" opens its own window when mounted,
   * and reports one confirmed value or a dismissal.
   */
  presentation: "inline" | "dialog";
  Component: ComponentType<DateTimePickerProps>;
}
