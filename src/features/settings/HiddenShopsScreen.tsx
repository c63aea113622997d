import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Shop } from "@/domain/shop/shop";
import { listEntryShops } from "@/domain/shop/shopList";
import { openShop } from "@/lib/navigation";
import { useCatalogStore, useHiddenShopsStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useShopList } from "@/providers/useShopList";
import AppText from "@/ui/AppText";
import RowList from "@/ui/RowList";
import ScreenContainer from "@/ui/ScreenContainer";
import GenreTile from "@/ui/shop/GenreTile";
import SourceCreditsFooter from "@/ui/shop/SourceCreditsFooter";
import StateView from "@/ui/StateView";
import TextButton from "@/ui/TextButton";
import TitleBar from "@/ui/TitleBar";

export default function HiddenShopsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const { removeShop } = useShopList("hidden");
  const entries = useHiddenShopsStore((state) => state.entries);
  const catalog = useCatalogStore((state) => state.catalog);
  const hiddenShops = listEntryShops(entries, catalog);

  function renderRow(shop: Shop): ReactElement {
    return (
      <View className="flex-row items-center gap-2 pr-4">
        <Pressable
          role="button"
          onPress={() => openShop(shop.id)}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-60"
        >
          <GenreTile genre={shop.genre} photoUrl={shop.photoUrl} size={52} />
          <View className="flex-1">
            <AppText variant="rowTitle" numberOfLines={2}>
              {shop.name}
            </AppText>
            <AppText variant="small" color="foreground-muted">
              {t(`genres.${shop.genre}.short`)}
            </AppText>
          </View>
        </Pressable>
        <TextButton
          label={t("hidden.restore")}
          accessibilityLabel={t("hidden.restoreLabel", { name: shop.name })}
          onPress={() => removeShop(shop.id)}
        />
      </View>
    );
  }

  return (
    <ScreenContainer>
      <TitleBar title={t("hidden.title")} />
      {hiddenShops.length === 0 ? (
        <StateView
          illustration="plate"
          title={t("hidden.emptyTitle")}
          message={t("hidden.emptyMessage")}
        />
      ) : (
        <RowList
          data={hiddenShops}
          keyExtractor={({ shop }) => shop.id}
          renderItem={({ item }) => renderRow(item.shop)}
          ListFooterComponent={
            <SourceCreditsFooter
              sourceIds={hiddenShops.flatMap(({ sourceIds }) => sourceIds)}
              onOpenUrl={openWebPage}
            />
          }
        />
      )}
    </ScreenContainer>
  );
}
