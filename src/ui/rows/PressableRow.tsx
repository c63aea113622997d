import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";

export type RowContent = {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
};

type Props = RowContent & Omit<PressableProps, "children"> & { children?: ReactNode };

/** The layout that SwitchRow and ActionRow share. `children` is the trailing control. */
export default function PressableRow({
  icon,
  label,
  description,
  value,
  isDestructive,
  children,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      aria-label={[label, description, value].filter(Boolean).join(", ")}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface-muted"
      {...pressableProps}
    >
      <Icon name={icon} color={isDestructive ? "accent" : "foreground-muted"} />
      <View className="flex-1">
        <AppText variant="label" color={isDestructive ? "accent" : "foreground"}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="foreground-muted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText color="foreground-muted">{value}</AppText>}
      {children}
    </Pressable>
  );
}
