import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/lib/navigation";

import ScreenContainer from "./ScreenContainer";
import StateView from "./StateView";

type Props = { item: "shop" | "record" | "page" };

/** For a route whose path or parameters name something that does not exist. */
export default function MissingItemScreen({ item }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenContainer>
      <StateView
        illustration="magnifier"
        title={t(`missing.${item}.title`)}
        message={t(`missing.${item}.message`)}
        primaryAction={{ label: t("common.back"), onPress: goBack }}
      />
    </ScreenContainer>
  );
}
