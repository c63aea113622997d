import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDiaryStore } from "@/providers/storeHooks";
import ScreenContainer from "@/ui/ScreenContainer";
import StateView from "@/ui/StateView";
import TitleBar from "@/ui/TitleBar";

import GenreChart from "./components/graph/GenreChart";

export default function GenreGraphScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useDiaryStore((state) => state.records);
  const firstDate = records.at(-1)?.date;
  const lastDate = records[0]?.date;

  return (
    <ScreenContainer>
      <TitleBar title={t("graph.title")} />
      {firstDate && lastDate ? (
        <GenreChart records={records} firstDate={firstDate} lastDate={lastDate} />
      ) : (
        <StateView
          illustration="chart"
          title={t("history.emptyTitle")}
          message={t("graph.emptyMessage")}
          primaryAction={{ label: t("history.add"), onPress: () => router.navigate("/record/new") }}
        />
      )}
    </ScreenContainer>
  );
}
