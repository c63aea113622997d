import type { DatePickerProps } from "@/services/services";
import { useThemeColors } from "@/ui/theme/useThemeColors";
import type { ReactNode } from "react";

export default function BrowserDatePicker({
  date,
  maximumDate,
  renderDialog,
  onSelect,
}: DatePickerProps): ReactNode {
  const colors = useThemeColors();

  return renderDialog(
    <input
      type="date"
      required
      defaultValue={date}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{
        margin: 16,
        padding: 12,
        borderRadius: 12,
        font: "600 20px Figtree",
        colorScheme: "light dark",
        color: colors.foreground,
        background: colors["surface-muted"],
      }}
    />,
  );
}
