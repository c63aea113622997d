import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused, useScrollToTop } from "expo-router";
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { searchRecords } from "@/domain/diary/searchRecords";
import { sortRecords } from "@/domain/diary/sortRecords";
import { formatCalendarDate } from "@/i18n/formatDates";
import { useDiaryStore, useHistoryViewStore } from "@/providers/storeHooks";
import Divider from "@/ui/Divider";
import GroupLabel from "@/ui/GroupLabel";
import RowList from "@/ui/RowList";
import StateMessage from "@/ui/StateMessage";

import HistoryControls from "./HistoryControls";
import RecordRow from "./RecordRow";
import { buildHistoryItems, type HistoryItem } from "../../historyItems";

function RecordDivider({
  leadingItem,
  trailingItem,
}: Record<string, HistoryItem | undefined>): ReactNode {
  return leadingItem?.kind === "record" && trailingItem?.kind === "record" && <Divider />;
}

export default function RecordList(): ReactNode {
  const { t } = useTranslation();
  // Deferred, so that typing, sorting and saving respond before the list is rebuilt.
  const records = useDeferredValue(useDiaryStore((state) => state.records));
  const sortOrder = useDeferredValue(useHistoryViewStore((state) => state.sortOrder));
  const query = useDeferredValue(useHistoryViewStore((state) => state.query));
  const addedRecordId = useDeferredValue(useHistoryViewStore((state) => state.addedRecordId));
  const isFocused = useIsFocused();
  const [isLoaded, setIsLoaded] = useState(false);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const revealedRecordIdRef = useRef<string | null>(null);
  useScrollToTop(listRef);

  const items = buildHistoryItems(sortRecords(searchRecords(records, query), sortOrder), sortOrder);

  // A list cannot scroll until it is on screen and has been laid out.
  useEffect(() => {
    if (!isFocused || !isLoaded || addedRecordId === revealedRecordIdRef.current) return;
    const index = items.findIndex((item) => item.key === addedRecordId);
    if (index === -1) return;

    revealedRecordIdRef.current = addedRecordId;
    const isFirstRecord = index === 1;
    if (isFirstRecord) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [isFocused, isLoaded, addedRecordId, items]);

  function renderItem({ kind, record }: HistoryItem): ReactElement {
    if (kind === "record") {
      return <RecordRow record={record} hasMonthHeading={sortOrder === "date"} />;
    }
    const heading =
      sortOrder === "date"
        ? formatCalendarDate(t, record.date, "month")
        : t(`genres.${record.category}.full`);
    return <GroupLabel text={heading} className="px-4 pt-2" />;
  }

  return (
    <RowList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={RecordDivider}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={HistoryControls}
      ListEmptyComponent={
        <StateMessage
          illustration="magnifier"
          title={t("history.noMatchTitle")}
          message={t("history.noMatchMessage")}
        />
      }
    />
  );
}
