import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { toCalendarDate, toLocalNoon } from "@/domain/diary/calendarDate";

import type { DatePickerProps } from "../services";

/** Uses the imperative API, because the component reopens whenever a callback's identity changes. */
function AndroidDatePicker({ date, maximumDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: toLocalNoon(date),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange(_event, selectedTime) {
        onSelect(toCalendarDate(selectedTime));
        onDismiss();
      },
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/** Stays open after a selection, because its month and year wheels also report a value. */
function IosDatePicker({
  date,
  maximumDate,
  language,
  accentColor,
  renderDialog,
  onSelect,
}: DatePickerProps): ReactNode {
  return renderDialog(
    <DateTimePicker
      mode="date"
      display="inline"
      locale={language}
      accentColor={accentColor}
      value={toLocalNoon(date)}
      maximumDate={toLocalNoon(maximumDate)}
      onValueChange={(_event, selectedTime) => onSelect(toCalendarDate(selectedTime))}
    />,
  );
}

export default function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
