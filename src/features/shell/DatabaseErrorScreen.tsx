import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "@/providers/appContext";
import ScreenContainer from "@/ui/ScreenContainer";
import StateView from "@/ui/StateView";

type Props = { cause: "databaseFailed" | "databaseTooNew" };

export default function DatabaseErrorScreen({ cause }: Props): ReactNode {
  const { t } = useTranslation();
  const { startApp } = useActions();

  return (
    <ScreenContainer>
      <StateView
        illustration="bento"
        title={t("errors.databaseTitle")}
        message={t(`errors.${cause}`)}
        primaryAction={{ label: t("common.retry"), onPress: startApp }}
      />
    </ScreenContainer>
  );
}
