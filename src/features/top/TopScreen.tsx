import type { ReactNode } from "react";

import { useClockStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useNearbyRefresh } from "@/providers/useNearbyRefresh";
import { useNearbyShops } from "@/providers/useNearbyShops";
import ScreenContainer from "@/ui/ScreenContainer";
import LoadBlockerView from "@/ui/shop/LoadBlockerView";

import EmptyRangeView from "./components/EmptyRangeView";
import NearbyShopList from "./components/NearbyShopList";
import OriginBar from "./components/OriginBar";
import TopNotices from "./components/TopNotices";
import TopSkeleton from "./components/TopSkeleton";

export default function TopScreen(): ReactNode {
  const nearby = useNearbyShops();
  const today = useClockStore((state) => state.today);
  const { isRefreshing, refreshNearby } = useNearbyRefresh();
  const { openLocationSettings } = useLinks();

  function renderContent(): ReactNode {
    if (nearby.kind === "loading") return <TopSkeleton />;
    if (nearby.kind === "blocked") {
      return (
        <LoadBlockerView
          blocker={nearby.blocker}
          isRetrying={isRefreshing}
          onRetry={refreshNearby}
          onOpenLocationSettings={openLocationSettings}
        />
      );
    }

    const { list } = nearby;
    const notices = <TopNotices list={list} onRetry={refreshNearby} />;
    if (list.shopViews.length > 0) {
      return (
        <NearbyShopList
          // A new day starts at the top of the list and on the first page of picks.
          key={today}
          list={list}
          notices={notices}
          isRefreshing={isRefreshing}
          onRefresh={refreshNearby}
        />
      );
    }
    return (
      <>
        {notices}
        <EmptyRangeView rangeM={list.rangeM} />
      </>
    );
  }

  return (
    <ScreenContainer hasBottomInset={false}>
      <OriginBar />
      {renderContent()}
    </ScreenContainer>
  );
}
