import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "../Badge";
import Icon from "../Icon";
import { CONDITION_ICONS } from "../theme/conditionIcons";

type Props = { condition: keyof typeof CONDITION_ICONS };

export default function ConditionBadge({ condition }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Badge label={t(`conditions.${condition}.short`)}>
      <Icon name={CONDITION_ICONS[condition]} size={14} />
    </Badge>
  );
}
