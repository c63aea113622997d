import { type ReactNode, useEffect } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const FADE_DURATION_MS = 180;

type Props = { style?: ViewStyle; children: ReactNode };

/** Fades in on mount. Reanimated skips the animation if the system asks for reduced motion. */
export default function FadeInView({ style, children }: Props): ReactNode {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
