import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { deviceSystem } from "../system/device";
import type { DateTimePicker, DateTimePickerProps } from "./types";

const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;

function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange, onDismiss } = props;
  const commonProps = {
    mode,
    value,
    ...(minimumDate && { minimumDate }),
    ...(maximumDate && { maximumDate }),
    onValueChange: (_event: unknown, date: Date) => onChange(date),
    onDismiss,
  };

  if (Platform.OS === "android") {
    const { uses24HourClock } = deviceSystem.getLocaleSettings();
    return <NativeDateTimePicker {...commonProps} is24Hour={uses24HourClock} />;
  }
  return (
    <NativeDateTimePicker
      {...commonProps}
      display={IOS_DISPLAYS[mode]}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === "android" ? "dialog" : "inline",
  Component: DeviceDateTimePicker,
};
