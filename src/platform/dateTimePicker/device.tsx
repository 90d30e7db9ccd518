import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DateTimePicker, DateTimePickerProps } from "./types";
import { deviceSystem } from "../system/device";

function getCommonProps({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return { mode, value, ...(minimumDate && { minimumDate }), ...(maximumDate && { maximumDate }) };
}

function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...getCommonProps(props)}
      display={props.mode === "date" ? "inline" : "spinner"}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

/** The library's own component resets the open dialog whenever a callback prop changes. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const getInitialProps = useEffectEvent(() => getCommonProps(props));

  useEffect(() => {
    const initialProps = getInitialProps();
    DateTimePickerAndroid.open({
      ...initialProps,
      is24Hour: deviceSystem.getLocaleSettings().uses24HourClock,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialProps.mode);
  }, []);

  return null;
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", Component: AndroidDateTimePicker }
    : { presentation: "inline", Component: IosDateTimePicker };
