import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import AppText from "@/ui/AppText";

type Props<Option> = {
  label: string;
  hint?: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
};

export default function SegmentedRow<Option extends number>({
  label,
  hint,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: Props<Option>): ReactNode {
  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="small" color="foreground-muted">
            {hint}
          </AppText>
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-xl bg-surface-muted px-[3px]"
      >
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              className="min-w-11 grow py-[3px] active:opacity-60"
            >
              <View
                className={`min-h-[38px] items-center justify-center rounded-[10px] px-0.5 ${isSelected ? "bg-inverse" : "bg-surface-muted"}`}
              >
                <AppText variant="smallLabel" color={isSelected ? "on-inverse" : "foreground"}>
                  {formatOption(option)}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
