import type { ReactNode } from "react";
import { View } from "react-native";

const PLACEHOLDER_ROW_COUNT = 10;

/** The shapes of a shop list, for use inside a Skeleton. */
export default function ShopRowPlaceholders(): ReactNode {
  return Array.from({ length: PLACEHOLDER_ROW_COUNT }, (_, rowIndex) => (
    <View key={rowIndex} className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="h-[60px] w-[60px] rounded-[14px] bg-border" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-3/5 rounded bg-border" />
        <View className="h-3 w-4/5 rounded bg-border" />
        <View className="h-3 w-2/5 rounded bg-border" />
      </View>
      <View className="h-4 w-16 rounded bg-border" />
    </View>
  ));
}
