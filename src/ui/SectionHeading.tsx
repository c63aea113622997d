import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "./AppText";

type Props = { title: string; children?: ReactNode };

export default function SectionHeading({ title, children }: Props): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}
