import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openTab } from "@/lib/navigation";
import { useDiaryStore } from "@/providers/storeHooks";
import IconButton from "@/ui/IconButton";
import ScreenContainer from "@/ui/ScreenContainer";
import StateView from "@/ui/StateView";
import TabTitleBar from "@/ui/TabTitleBar";

import HideShopOffer from "./components/history/HideShopOffer";
import RecordList from "./components/history/RecordList";

function openNewRecord(): void {
  router.navigate("/record/new");
}

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasRecords = useDiaryStore((state) => state.records.length > 0);

  return (
    <ScreenContainer hasBottomInset={false}>
      <TabTitleBar title={t("tabs.history")}>
        <IconButton
          icon="stats-chart-outline"
          label={t("graph.title")}
          onPress={() => router.navigate("/genre-graph")}
        />
        <IconButton icon="add" label={t("history.add")} onPress={openNewRecord} />
      </TabTitleBar>
      <HideShopOffer />
      {hasRecords ? (
        <RecordList />
      ) : (
        <StateView
          illustration="bento"
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
          primaryAction={{ label: t("common.findLunch"), onPress: () => openTab("/") }}
          secondaryAction={{ label: t("history.addFirst"), onPress: openNewRecord }}
        />
      )}
    </ScreenContainer>
  );
}
