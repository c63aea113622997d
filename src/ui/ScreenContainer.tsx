import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

type Props = {
  /** False if a tab bar or a BottomBar already covers the bottom inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

export default function ScreenContainer({ hasBottomInset = true, children }: Props): ReactNode {
  return (
    <SafeAreaView
      edges={hasBottomInset ? ["top", "bottom"] : ["top"]}
      className="flex-1 bg-background"
    >
      {children}
    </SafeAreaView>
  );
}
