import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

type Props = { children: ReactNode };

/** The root of a modal screen that has a text field. Edge-to-edge Android needs it too. */
export default function KeyboardAvoidingContainer({ children }: Props): ReactNode {
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An iOS sheet starts below the top of the window and ends at its bottom.
      keyboardVerticalOffset={Math.max(0, windowHeight - height)}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="flex-1 bg-background"
    >
      {children}
    </KeyboardAvoidingView>
  );
}
