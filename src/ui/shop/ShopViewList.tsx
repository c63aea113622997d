import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";

import type { TasteProfile } from "@/domain/recommendation/tasteProfile";
import type { SourceId } from "@/domain/shop/shop";
import type { ShopView } from "@/domain/shop/shopView";

import ShopRow from "./ShopRow";
import SourceCreditsFooter from "./SourceCreditsFooter";
import RowList from "../RowList";

type Props = {
  shopViews: ShopView[];
  sourceIds: SourceId[];
  profile: TasteProfile;
  currentTime: Date;
  onOpenUrl: (url: string) => void;
  refreshControl?: FlashListProps<ShopView>["refreshControl"];
  /** Scrolls with the list, above its rows. */
  children: ReactNode;
};

/** Shop rows, followed by the providers' credits. */
export default function ShopViewList({
  shopViews,
  sourceIds,
  profile,
  currentTime,
  onOpenUrl,
  refreshControl,
  children,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<ShopView>>(null);
  useScrollToTop(listRef);

  return (
    <RowList
      ref={listRef}
      testID="shop-list"
      data={shopViews}
      keyExtractor={({ shop }) => shop.id}
      renderItem={({ item }) => (
        <ShopRow
          shop={item.shop}
          walk={item}
          currentTime={currentTime}
          ownRating={profile.getVisits(item.shop.id)?.averageRating}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={<SourceCreditsFooter sourceIds={sourceIds} onOpenUrl={onOpenUrl} />}
    />
  );
}
