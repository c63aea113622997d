import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "./AppText";

type Props = { title: string; children?: ReactNode };

export default function TabTitleBar({ title, children }: Props): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <AppText role="heading" variant="screenTitle" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
