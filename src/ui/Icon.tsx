import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorToken } from "./theme/colors";
import { useThemeColors } from "./theme/useThemeColors";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

export default function Icon({ name, size = 20, color = "foreground" }: Props): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
