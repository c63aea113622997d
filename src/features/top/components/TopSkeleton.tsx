import type { ReactNode } from "react";
import { View } from "react-native";

import ShopRowPlaceholders from "@/ui/shop/ShopRowPlaceholders";
import Skeleton from "@/ui/Skeleton";

export default function TopSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mx-4 mb-3 mt-4 h-5 w-32 rounded bg-border" />
      <View className="flex-row gap-3 pl-4">
        <View className="h-[222px] w-3/4 rounded-2xl bg-border" />
        <View className="h-[222px] w-3/4 rounded-2xl bg-border" />
      </View>
      <View className="mx-4 mb-2 mt-5 h-5 w-20 rounded bg-border" />
      <ShopRowPlaceholders />
    </Skeleton>
  );
}
