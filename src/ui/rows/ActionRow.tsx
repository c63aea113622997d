import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import PressableRow, { type RowContent } from "./PressableRow";
import AppText from "../AppText";
import Icon from "../Icon";
import { useThemeColors } from "../theme/useThemeColors";

const DESTINATION_ICONS = { screen: "chevron-forward", external: "open-outline" } as const;

type Props = RowContent & {
  onPress: () => void;
  /** Omitted if the row acts in place. */
  destination?: keyof typeof DESTINATION_ICONS;
  value?: string;
  isBusy?: boolean;
};

export default function ActionRow({
  destination,
  value,
  isBusy = false,
  ...rowProps
}: Props): ReactNode {
  const colors = useThemeColors();

  return (
    <PressableRow
      role={destination === "external" ? "link" : "button"}
      aria-busy={isBusy}
      {...rowProps}
    >
      {value !== undefined && <AppText color="foreground-muted">{value}</AppText>}
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {destination && (
        <Icon name={DESTINATION_ICONS[destination]} size={18} color="foreground-muted" />
      )}
    </PressableRow>
  );
}
