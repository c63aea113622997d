import { type ComponentProps, type ReactNode, useState } from "react";
import { TextInput } from "react-native";

import { useThemeColors } from "./theme/useThemeColors";

export type UncontrolledInputProps = Omit<
  ComponentProps<typeof TextInput>,
  "value" | "defaultValue" | "maxLength"
> & {
  /** Read on mount only. To replace the text, change the input's `key`. */
  initialText: string;
};

/**
 * A `value`, a changing `defaultValue` or a `maxLength` interrupts Japanese composition on iOS, so
 * this input passes none of them to the native view.
 */
export default function UncontrolledInput({
  initialText,
  className = "",
  ...inputProps
}: UncontrolledInputProps): ReactNode {
  const colors = useThemeColors();
  const [defaultValue] = useState(initialText);

  return (
    <TextInput
      defaultValue={defaultValue}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors["foreground-muted"]}
      cursorColor={colors.accent}
      className={`min-w-0 flex-1 px-0 py-3 font-sans text-[16px] text-foreground ${className}`}
      {...inputProps}
    />
  );
}
