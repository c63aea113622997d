import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import AppText from "./AppText";

type Props = {
  label: string;
  accessibilityLabel?: string;
  /** Given for a chip that is one of several choices, omitted for a chip that acts as a button. */
  isSelected?: boolean;
  onPress: () => void;
  /** The leading icon or illustration. */
  children: ReactNode;
};

/** Its 44 pt touch target includes the vertical gap between rows of chips. */
export default function Chip({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-72 py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${isSelected ? "border-inverse bg-inverse" : "border-border-strong bg-surface"}`}
      >
        {children}
        <AppText
          variant="smallLabel"
          color={isSelected ? "on-inverse" : "foreground"}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
