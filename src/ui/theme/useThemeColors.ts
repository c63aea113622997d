import { useColorScheme } from "react-native";

import { THEME_COLORS, type ThemeColors } from "./colors";

/** For props that take a colour value. Styles use the Tailwind class of the same token. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? THEME_COLORS.dark : THEME_COLORS.light;
}
