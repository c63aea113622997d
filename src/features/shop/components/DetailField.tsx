import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/ui/AppText";
import Icon, { type IconName } from "@/ui/Icon";

type Props = {
  icon: IconName;
  label: string;
  /** The provider's text. Without it or `children`, the field reads "Not listed". */
  text?: string | null;
  children?: ReactNode;
};

export default function DetailField({ icon, label, text, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <Icon name={icon} color="foreground-muted" />
      <View className="flex-1 gap-0.5">
        <AppText variant="smallLabel" color="foreground-muted">
          {label}
        </AppText>
        {children ?? (
          <AppText selectable color={text ? "foreground" : "foreground-muted"}>
            {text || t("common.notListed")}
          </AppText>
        )}
      </View>
    </View>
  );
}
