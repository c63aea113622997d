import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/lib/navigation";

import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = { title?: string; isModal?: boolean };

export default function TitleBar({ title, isModal = false }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={goBack}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          className="mr-[52px] flex-1 text-center"
        >
          {title}
        </AppText>
      )}
    </View>
  );
}
