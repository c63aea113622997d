import type { ReactNode } from "react";
import { Pressable } from "react-native";

import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; label: string; onPress: () => void; hasBorder?: boolean };

export default function IconButton({ icon, label, onPress, hasBorder = true }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${hasBorder ? "border border-border bg-surface" : ""}`}
    >
      <Icon name={icon} size={21} color={hasBorder ? "foreground" : "foreground-muted"} />
    </Pressable>
  );
}
