import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ScreenContainer from "@/ui/ScreenContainer";
import StateView from "@/ui/StateView";

import { useSplashScreen } from "./hooks/useSplashScreen";

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useSplashScreen({ isVisible: false });

  return (
    <ScreenContainer>
      <StateView
        illustration="pan"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        primaryAction={{ label: t("common.retry"), onPress: retry }}
      />
    </ScreenContainer>
  );
}
