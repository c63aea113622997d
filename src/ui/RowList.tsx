import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

import Divider from "./Divider";

// By default FlashList anchors the first visible row, so a new first row lands above the viewport.
const UNANCHORED = { disabled: true };

// Every mounted row is rendered again on a sort or a search, so few are kept off screen.
const DRAW_DISTANCE = 200;
const RECYCLE_POOL_SIZE = 8;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList with the defaults that every list of the app needs. */
export default function RowList<Item>(props: Props<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
