import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import StateMessage, { type StateMessageProps } from "./StateMessage";

/** A StateMessage centred in the remaining space. It scrolls if it does not fit. */
export default function StateView(props: StateMessageProps): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow justify-center"
      keyboardShouldPersistTaps="handled"
    >
      <StateMessage {...props} />
    </ScrollView>
  );
}
