import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/ui/Icon";
import { useThemeColors } from "@/ui/theme/useThemeColors";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: "index", labelKey: "top", icon: "restaurant" },
  { routeName: "map", labelKey: "map", icon: "map" },
  { routeName: "history", labelKey: "history", icon: "book" },
  { routeName: "settings", labelKey: "settings", icon: "settings" },
] as const;

export default function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors["foreground-muted"],
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: "Figtree",
          fontWeight: "600",
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`tabs.${labelKey}`),
            tabBarAccessibilityLabel: t("tabs.label", { name: t(`tabs.${labelKey}`) }),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "accent" : "foreground-muted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
