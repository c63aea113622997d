import { useWindowDimensions } from "react-native";

const LARGE_TEXT_FONT_SCALE = 1.3;

/** True if the system text size is large enough that columns should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
