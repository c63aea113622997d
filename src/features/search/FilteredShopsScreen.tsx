import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/lib/navigation";
import { useLinks } from "@/providers/useLinks";
import ScreenContainer from "@/ui/ScreenContainer";
import LoadBlockerView from "@/ui/shop/LoadBlockerView";
import ShopRowPlaceholders from "@/ui/shop/ShopRowPlaceholders";
import SourceFailureNotice from "@/ui/shop/SourceFailureNotice";
import { buildWidenRangeAction } from "@/ui/shop/widenRangeAction";
import Skeleton from "@/ui/Skeleton";
import StateView from "@/ui/StateView";
import TitleBar from "@/ui/TitleBar";

import ActiveFilters from "./components/ActiveFilters";
import FilteredShopList from "./components/FilteredShopList";
import { useFilteredShops } from "./hooks/useFilteredShops";

export default function FilteredShopsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openLocationSettings } = useLinks();
  const filteredShops = useFilteredShops();
  const { blocker, shopViews, rangeM, isComplete, failedSourceIds, retrySearch } = filteredShops;

  function renderContent(): ReactNode {
    if (blocker) {
      return (
        <LoadBlockerView
          blocker={blocker}
          onRetry={retrySearch}
          onOpenLocationSettings={openLocationSettings}
        />
      );
    }
    if (shopViews.length > 0) return <FilteredShopList {...filteredShops} />;
    if (!isComplete) {
      return (
        <Skeleton>
          <ShopRowPlaceholders />
        </Skeleton>
      );
    }

    return (
      <StateView
        illustration="plate"
        title={t("search.emptyTitle", { rangeM })}
        message={t("search.emptyMessage")}
        primaryAction={{ label: t("search.changeFilters"), onPress: goBack }}
        secondaryAction={buildWidenRangeAction(t, rangeM)}
      />
    );
  }

  return (
    <ScreenContainer>
      <TitleBar title={t("search.results")} />
      <ActiveFilters />
      {!blocker && (
        <View className="px-4">
          <SourceFailureNotice failedSourceIds={failedSourceIds} onRetry={retrySearch} />
        </View>
      )}
      {renderContent()}
    </ScreenContainer>
  );
}
