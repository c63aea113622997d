import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DraftError } from "@/domain/diary/recordDraft";
import AppText from "@/ui/AppText";
import GroupLabel from "@/ui/GroupLabel";
import UncontrolledInput, { type UncontrolledInputProps } from "@/ui/UncontrolledInput";

import FieldError from "./FieldError";

type Props = UncontrolledInputProps & {
  /** Selects the label and the placeholder. */
  field: "shop" | "menu" | "price" | "note";
  prefix?: string;
  error: DraftError | undefined;
  onFocusChange?: (isFocused: boolean) => void;
};

export default function TextField({
  field,
  prefix,
  error,
  onFocusChange,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`record.${field}`);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  function getBorderClassName(): string {
    if (error) return "border-2 border-accent";
    return isFocused ? "border-2 border-inverse" : "border border-border-strong p-px";
  }

  return (
    <View className="gap-1.5">
      <GroupLabel text={label} />
      {/* The border is on a wrapper, because restyling the input itself ends IME composition. */}
      <View className={`rounded-xl bg-surface ${getBorderClassName()}`}>
        <View className="min-h-[46px] flex-row items-center gap-1.5 px-3">
          {prefix !== undefined && <AppText color="foreground-muted">{prefix}</AppText>}
          <UncontrolledInput
            aria-label={label}
            placeholder={t(`record.${field}Placeholder`)}
            returnKeyType={inputProps.multiline ? "default" : "done"}
            textAlignVertical={inputProps.multiline ? "top" : "center"}
            className={inputProps.multiline ? "min-h-20" : ""}
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            {...inputProps}
          />
        </View>
      </View>
      {error && <FieldError error={error} />}
    </View>
  );
}
