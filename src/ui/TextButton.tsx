import type { ReactNode } from "react";
import { Pressable } from "react-native";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import type { ColorToken } from "./theme/colors";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorToken;
  accessibilityLabel?: string;
};

export default function TextButton({
  label,
  onPress,
  icon,
  color = "accent",
  accessibilityLabel,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 active:opacity-60"
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="smallLabel" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
