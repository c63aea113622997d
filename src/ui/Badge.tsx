import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "./AppText";
import type { ColorToken } from "./theme/colors";
import { useThemeColors } from "./theme/useThemeColors";

type Props = {
  label: string;
  color?: ColorToken;
  backgroundColor?: string;
  /** The leading icon. */
  children?: ReactNode;
};

export default function Badge({ label, color, backgroundColor, children }: Props): ReactNode {
  const colors = useThemeColors();

  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl px-2.5 py-1"
      style={{ backgroundColor: backgroundColor ?? colors["surface-muted"] }}
    >
      {children}
      <AppText variant="smallLabel" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
