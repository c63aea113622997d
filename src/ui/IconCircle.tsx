import type { ReactNode } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; size?: number; tone?: keyof typeof TONES };

const TONES = {
  accent: { className: "bg-accent-soft", color: "accent" },
  success: { className: "bg-success-soft", color: "success" },
  muted: { className: "bg-surface-muted", color: "foreground-muted" },
} as const;

export default function IconCircle({ icon, size = 44, tone = "accent" }: Props): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2 - 2} color={TONES[tone].color} />
    </View>
  );
}
