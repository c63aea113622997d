import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json" with { type: "json" };

const APPLICATION_ID = "app.hirudoki";
const BRAND_COLOR = "#DC2626";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const fontDefinitions = ["400Regular", "600SemiBold", "700Bold", "800ExtraBold"].map((face) => ({
  path: `./node_modules/@expo-google-fonts/figtree/${face}/Figtree_${face}.ttf`,
  weight: Number.parseInt(face, 10),
}));

const config: ExpoConfig = {
  name: "Hirudoki",
  slug: "hirudoki",
  scheme: "hirudoki",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    ja: {
      ios: {
        CFBundleDisplayName: "ひるどき",
        NSLocationWhenInUseUsageDescription:
          "歩いて行けるランチのお店を探すために位置情報を使います。",
      },
      android: { app_name: "ひるどき" },
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { toolsButton: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#0C0A09" },
      },
    ],
    [
      "expo-font",
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Figtree", fontDefinitions }] },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Hirudoki uses your location to find lunch within walking distance.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      "@react-native-community/datetimepicker",
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: "#F87171" } } } },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
