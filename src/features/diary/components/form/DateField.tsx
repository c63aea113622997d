import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import type { CalendarDate } from "@/domain/diary/calendarDate";
import { formatCalendarDate } from "@/i18n/formatDates";
import { useServices } from "@/providers/appContext";
import { useClockStore } from "@/providers/storeHooks";
import AppText from "@/ui/AppText";
import Button from "@/ui/Button";
import Dialog from "@/ui/Dialog";
import GroupLabel from "@/ui/GroupLabel";
import Icon from "@/ui/Icon";
import { useThemeColors } from "@/ui/theme/useThemeColors";

type Props = { date: CalendarDate; onChange: (date: CalendarDate) => void };

export default function DateField({ date, onChange }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useThemeColors();
  const { DatePicker } = useServices();
  const today = useClockStore((state) => state.today);
  const [initialDate] = useState(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatCalendarDate(t, date, date === today ? "todayWithDay" : "date");
  // After the phone moves west a stored date can be tomorrow, and the picker must not clamp it.
  const maximumDate = initialDate > today ? initialDate : today;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function renderDialog(calendar: ReactNode): ReactNode {
    return (
      <Dialog onDismiss={closePicker}>
        <View className="items-center pt-2">{calendar}</View>
        <View className="px-4 pb-4 pt-2">
          <Button label={t("common.done")} onPress={closePicker} />
        </View>
      </Dialog>
    );
  }

  return (
    <View className="gap-1.5">
      <GroupLabel text={t("record.date")} />
      <Pressable
        role="button"
        aria-label={`${t("record.date")}: ${dateText}`}
        onPress={openPicker}
        className="min-h-[50px] flex-row items-center gap-2 rounded-xl border border-border-strong bg-surface px-3 py-2 active:opacity-60"
      >
        <Icon name="calendar-outline" size={18} color="foreground-muted" />
        <AppText className="flex-1">{dateText}</AppText>
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          date={date}
          maximumDate={maximumDate}
          language={i18n.language}
          accentColor={colors.primary}
          renderDialog={renderDialog}
          onSelect={onChange}
          onDismiss={closePicker}
        />
      )}
    </View>
  );
}
