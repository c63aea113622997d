import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShopView } from "@/domain/shop/shopView";
import { useClockStore } from "@/providers/storeHooks";
import { useTasteProfile } from "@/providers/useTasteProfile";
import ShopRow from "@/ui/shop/ShopRow";
import { FLOATING_SHADOW } from "@/ui/theme/shadows";

type Props = { shopView: ShopView };

/** Replaces the native callout, whose press event does not fire on iOS with Google Maps. */
export default function MapCallout({ shopView }: Props): ReactNode {
  const currentTime = useClockStore((state) => state.currentTime);
  const ownRating = useTasteProfile().getVisits(shopView.shop.id)?.averageRating;

  return (
    <View
      className="self-stretch overflow-hidden rounded-2xl border border-border bg-surface"
      style={FLOATING_SHADOW}
    >
      <ShopRow
        shop={shopView.shop}
        walk={shopView}
        currentTime={currentTime}
        ownRating={ownRating}
      />
    </View>
  );
}
