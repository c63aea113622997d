import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { SORT_ORDERS, type SortOrder } from "@/domain/diary/sortRecords";
import { useHistoryViewStore } from "@/providers/storeHooks";
import AppText from "@/ui/AppText";
import Dialog from "@/ui/Dialog";
import Icon, { type IconName } from "@/ui/Icon";
import PressableRow from "@/ui/rows/PressableRow";

const ORDER_ICONS: Record<SortOrder, IconName> = {
  date: "calendar-outline",
  price: "wallet-outline",
  rating: "star-outline",
  genre: "restaurant-outline",
};

export default function SortMenu(): ReactNode {
  const { t } = useTranslation();
  const sortOrder = useHistoryViewStore((state) => state.sortOrder);
  const setSortOrder = useHistoryViewStore((state) => state.setSortOrder);
  const [isOpen, setIsOpen] = useState(false);

  const label = t("history.sortButton", { order: t(`history.orders.${sortOrder}`) });

  function selectOrder(order: SortOrder): void {
    setIsOpen(false);
    setSortOrder(order);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center justify-center gap-1 rounded-full border border-border-strong bg-surface px-3 active:opacity-60"
      >
        <Icon name="swap-vertical" size={16} />
        <AppText variant="smallLabel">{label}</AppText>
      </Pressable>
      {isOpen && (
        <Dialog onDismiss={() => setIsOpen(false)}>
          <AppText role="heading" variant="section" className="px-5 pb-1 pt-5">
            {t("history.sort")}
          </AppText>
          <View role="radiogroup" className="px-1.5 pb-3">
            {SORT_ORDERS.map((order) => (
              <PressableRow
                key={order}
                role="radio"
                aria-checked={order === sortOrder}
                icon={ORDER_ICONS[order]}
                label={t(`history.orders.${order}`)}
                description={t(`history.orderHints.${order}`)}
                onPress={() => selectOrder(order)}
              >
                {order === sortOrder && <Icon name="checkmark-circle" size={24} color="accent" />}
              </PressableRow>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
