import { Text, View } from "react-native";

import type { MapMarker } from "@/domain/geo/mapView";
import type { Position } from "@/domain/geo/position";
import type { Shop } from "@/domain/shop/shop";

import { GENRE_STYLES } from "../theme/genreStyles";

const PIN_SIZE = 34;
const SELECTED_PIN_SIZE = 50;
const MIN_TOUCH_TARGET_SIZE = 44;

/** A ring around an emoji. A native marker may be captured before an image has loaded. */
export function buildShopMarker(shop: Shop, isSelected: boolean): MapMarker {
  const { color, emoji } = GENRE_STYLES[shop.genre];
  const pinSize = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;

  return {
    key: `${shop.id}:${shop.genre}:${pinSize}`,
    position: shop,
    accessibilityLabel: shop.name,
    size: Math.max(pinSize, MIN_TOUCH_TARGET_SIZE),
    zIndex: isSelected ? 2 : 1,
    content: (
      <View
        className="items-center justify-center rounded-full border-[3px] bg-surface"
        style={{ width: pinSize, height: pinSize, borderColor: color }}
      >
        <Text
          allowFontScaling={false}
          className="text-foreground"
          style={{ fontSize: pinSize * 0.48 }}
        >
          {emoji}
        </Text>
      </View>
    ),
  };
}

export function buildOriginMarker(origin: Position, accessibilityLabel: string): MapMarker {
  return {
    key: "origin",
    position: origin,
    accessibilityLabel,
    size: MIN_TOUCH_TARGET_SIZE,
    zIndex: 0,
    content: (
      <View className="h-11 w-11 items-center justify-center rounded-full bg-gray-500/25">
        <View className="h-5 w-5 rounded-full border-[3px] border-surface bg-foreground" />
      </View>
    ),
  };
}
