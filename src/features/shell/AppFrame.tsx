import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useStartupStore } from "@/providers/storeHooks";
import { useThemeColors } from "@/ui/theme/useThemeColors";

import ToastHost from "./components/ToastHost";
import DatabaseErrorScreen from "./DatabaseErrorScreen";
import { useReminderText } from "./hooks/useReminderText";
import { useSplashScreen } from "./hooks/useSplashScreen";

type Props = { children: ReactNode };

/** Surrounds the navigator with the theme and the toast, and holds it back until the app is ready. */
export default function AppFrame({ children }: Props): ReactNode {
  const status = useStartupStore((state) => state.status);
  const { background, surface, border } = useThemeColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, border, card: surface },
  };

  useSplashScreen({ isVisible: status === "loading" });
  useReminderText();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        {status === "ready" && children}
        {(status === "databaseFailed" || status === "databaseTooNew") && (
          <DatabaseErrorScreen cause={status} />
        )}
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
