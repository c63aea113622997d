import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import PressableRow, { type RowContent } from "./PressableRow";

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

type Props = RowContent & {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, for both touch and screen readers. */
export default function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...content
}: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      {...content}
    >
      <View
        className={`w-[50px] items-start rounded-full p-0.5 ${isOn ? "bg-primary" : "bg-border-strong"} ${isDisabled ? "opacity-40" : ""}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-on-primary" />
        </Animated.View>
      </View>
    </PressableRow>
  );
}
