import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import SourceCredits from "./SourceCredits";

/** The providers' credits at the end of a full-width list. */
export default function SourceCreditsFooter(
  props: ComponentProps<typeof SourceCredits>,
): ReactNode {
  return (
    <View className="p-4">
      <SourceCredits {...props} />
    </View>
  );
}
