import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

import Divider from "./Divider";

// By default FlashList anchors the first visible row, so a new first row lands above the viewport.
const UNANCHORED = { disabled: true };

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList with the defaults that every list of the app needs. */
export default function RowList<Item>(props: Props<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
