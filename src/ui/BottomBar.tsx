import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

type Props = { children: ReactNode };

/** Holds a screen's main action above the home indicator. */
export default function BottomBar({ children }: Props): ReactNode {
  return (
    <SafeAreaView edges={["bottom"]} className="border-t border-border bg-surface">
      <View className="gap-3 px-4 py-3">{children}</View>
    </SafeAreaView>
  );
}
