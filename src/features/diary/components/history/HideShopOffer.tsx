import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDiaryStore, useHistoryViewStore } from "@/providers/storeHooks";
import { useShopList } from "@/providers/useShopList";
import AppText from "@/ui/AppText";
import TextButton from "@/ui/TextButton";

/** Shown after a shop's first 1 or 2 star lunch. */
export default function HideShopOffer(): ReactNode {
  const { t } = useTranslation();
  const hiddenShops = useShopList("hidden");
  const recordId = useHistoryViewStore((state) => state.hideOfferRecordId);
  const setHideOffer = useHistoryViewStore((state) => state.setHideOffer);
  const record = useDiaryStore((state) => state.records.find(({ id }) => id === recordId));

  if (!record || hiddenShops.hasShop(record.shopId)) return null;
  const { shopId, shopName } = record;

  function acceptOffer(): void {
    setHideOffer(null);
    void hiddenShops.addShop(shopId);
  }

  return (
    <View className="mx-4 mb-3 rounded-2xl border border-border bg-surface px-4 pt-3">
      <AppText variant="label" numberOfLines={3}>
        {t("hidden.offer", { name: shopName })}
      </AppText>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextButton icon="eye-off-outline" label={t("hidden.hide")} onPress={acceptOffer} />
        <TextButton
          label={t("hidden.declineOffer")}
          color="foreground-muted"
          onPress={() => setHideOffer(null)}
        />
      </View>
    </View>
  );
}
