import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { measureWalk } from "@/domain/geo/distance";
import type { CatalogShop } from "@/domain/shop/shopCatalog";
import { listEntryShops } from "@/domain/shop/shopList";
import { openTab } from "@/lib/navigation";
import {
  useCatalogStore,
  useClockStore,
  useOriginStore,
  useSavedShopsStore,
} from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useShopList } from "@/providers/useShopList";
import { useSnapshotRefresh } from "@/providers/useSnapshotRefresh";
import { useTasteProfile } from "@/providers/useTasteProfile";
import AppText from "@/ui/AppText";
import RowList from "@/ui/RowList";
import ScreenContainer from "@/ui/ScreenContainer";
import ShopRow from "@/ui/shop/ShopRow";
import SourceCreditsFooter from "@/ui/shop/SourceCreditsFooter";
import StateView from "@/ui/StateView";
import SwipeToRemove from "@/ui/SwipeToRemove";
import TitleBar from "@/ui/TitleBar";

export default function SavedShopsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const { removeShop } = useShopList("saved");
  const entries = useSavedShopsStore((state) => state.entries);
  const catalog = useCatalogStore((state) => state.catalog);
  const origin = useOriginStore((state) => state.origin);
  const currentTime = useClockStore((state) => state.currentTime);
  const profile = useTasteProfile();
  useSnapshotRefresh(entries.map((entry) => entry.shopId));

  const savedShops = listEntryShops(entries, catalog);

  function renderRow({ shop, isUnlisted }: CatalogShop): ReactElement {
    return (
      <SwipeToRemove
        itemId={shop.id}
        label={t("saved.remove")}
        onRemove={() => removeShop(shop.id)}
      >
        {(accessibilityActions) => (
          <ShopRow
            shop={shop}
            isUnlisted={isUnlisted}
            walk={origin && measureWalk(origin, shop)}
            currentTime={currentTime}
            ownRating={profile.getVisits(shop.id)?.averageRating}
            accessibilityActions={accessibilityActions}
          />
        )}
      </SwipeToRemove>
    );
  }

  return (
    <ScreenContainer>
      <TitleBar title={t("saved.title")} />
      {savedShops.length === 0 ? (
        <StateView
          illustration="bookmark"
          title={t("saved.emptyTitle")}
          message={t("saved.emptyMessage")}
          primaryAction={{ label: t("common.findLunch"), onPress: () => openTab("/") }}
        />
      ) : (
        <RowList
          data={savedShops}
          keyExtractor={({ shop }) => shop.id}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={
            <AppText variant="small" color="foreground-muted" className="px-4 py-2">
              {t("saved.summary", { count: savedShops.length })}
            </AppText>
          }
          ListFooterComponent={
            <SourceCreditsFooter
              sourceIds={savedShops.flatMap(({ sourceIds }) => sourceIds)}
              onOpenUrl={openWebPage}
            />
          }
        />
      )}
    </ScreenContainer>
  );
}
