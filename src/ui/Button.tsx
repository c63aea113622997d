import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import { useThemeColors } from "./theme/useThemeColors";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  secondary: { className: "border border-border-strong bg-surface", color: "foreground" },
  destructive: { className: "bg-accent-soft", color: "on-accent-soft" },
} as const;

export type ButtonAction = { label: string; onPress: () => void; isBusy?: boolean };

type Props = ButtonAction & { variant?: keyof typeof VARIANTS; icon?: IconName };

export default function Button({
  label,
  onPress,
  isBusy = false,
  variant = "primary",
  icon,
}: Props): ReactNode {
  const colors = useThemeColors();
  const { className, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 active:opacity-75 ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
