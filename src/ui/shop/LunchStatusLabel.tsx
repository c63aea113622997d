import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LunchStatus } from "@/domain/hours/lunchStatus";
import { formatLunchStatus } from "@/i18n/formatHours";

import AppText from "../AppText";
import Badge from "../Badge";
import type { ColorToken } from "../theme/colors";
import { useThemeColors } from "../theme/useThemeColors";

type Props = { status: LunchStatus; isBadge?: boolean };

function getStatusTokens(status: LunchStatus): { text: ColorToken; background: ColorToken } {
  if (status.kind === "open") return { text: "success", background: "success-soft" };
  if (status.kind === "opensLater") return { text: "warning", background: "warning-soft" };
  return { text: "foreground-muted", background: "surface-muted" };
}

/** Renders nothing if the status is unknown. */
export default function LunchStatusLabel({ status, isBadge = false }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const label = formatLunchStatus(t, status);
  const tokens = getStatusTokens(status);

  if (label === null) return null;
  if (isBadge) {
    return <Badge label={label} color={tokens.text} backgroundColor={colors[tokens.background]} />;
  }
  return (
    <AppText variant="smallLabel" color={tokens.text}>
      {label}
    </AppText>
  );
}
