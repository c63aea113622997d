import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import PressableRow, { type RowContent } from "./PressableRow";
import Icon from "../Icon";
import { useThemeColors } from "../theme/useThemeColors";

const DESTINATION_ICONS = { screen: "chevron-forward", external: "open-outline" } as const;

type Props = RowContent & {
  onPress: () => void;
  /** Omitted if the row acts in place. */
  destination?: keyof typeof DESTINATION_ICONS;
  isBusy?: boolean;
};

export default function ActionRow({ destination, isBusy = false, ...rowProps }: Props): ReactNode {
  const colors = useThemeColors();

  return (
    <PressableRow
      role={destination === "external" ? "link" : "button"}
      aria-busy={isBusy}
      {...rowProps}
    >
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {destination && (
        <Icon name={DESTINATION_ICONS[destination]} size={18} color="foreground-muted" />
      )}
    </PressableRow>
  );
}
