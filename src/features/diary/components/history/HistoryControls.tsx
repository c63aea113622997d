import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { prepareSearchTexts } from "@/domain/diary/searchRecords";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useDiaryStore, useHistoryViewStore } from "@/providers/storeHooks";
import SearchField from "@/ui/SearchField";

import MonthSummaryCard from "./MonthSummaryCard";
import SortMenu from "./SortMenu";

export default function HistoryControls(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const records = useDiaryStore((state) => state.records);
  const query = useHistoryViewStore((state) => state.query);
  const setQuery = useHistoryViewStore((state) => state.setQuery);
  const addedRecordId = useHistoryViewStore((state) => state.addedRecordId);

  return (
    <View className="gap-3 px-4 pb-2">
      <MonthSummaryCard />
      <View className={`gap-2 ${hasLargeText ? "" : "flex-row"}`}>
        <View className={hasLargeText ? "" : "flex-1"}>
          {/* Adding a record clears the query; the key makes the uncontrolled input follow. */}
          <SearchField
            key={addedRecordId}
            placeholder={t("history.searchPlaceholder")}
            text={query}
            onChangeText={setQuery}
            onFocus={() => prepareSearchTexts(records)}
          />
        </View>
        <SortMenu />
      </View>
    </View>
  );
}
