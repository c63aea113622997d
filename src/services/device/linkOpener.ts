import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { Position } from "@/domain/geo/position";

import type { LinkOpener } from "../services";

const APPLE_MAPS = { url: "https://maps.apple.com/?dirflg=w", from: "saddr", to: "daddr" };
const GOOGLE_MAPS = {
  url: "https://www.google.com/maps/dir/?api=1&travelmode=walking",
  from: "origin",
  to: "destination",
};

function buildDirectionsUrl(from: Position | null, to: Position): string {
  const mapsApp = Platform.OS === "ios" ? APPLE_MAPS : GOOGLE_MAPS;
  const url = new URL(mapsApp.url);
  if (from) url.searchParams.set(mapsApp.from, `${from.lat},${from.lng}`);
  url.searchParams.set(mapsApp.to, `${to.lat},${to.lng}`);
  return url.href;
}

export function createLinkOpener(): LinkOpener {
  return {
    async openWebPage(url) {
      // `href` has a lowercase scheme, which iOS requires.
      const { protocol, href } = new URL(url);
      if (protocol !== "https:" && protocol !== "http:") {
        throw new Error(`Cannot open a web page with protocol "${protocol}"`);
      }
      await openBrowserAsync(href);
    },
    async openWalkingDirections(from, to) {
      await Linking.openURL(buildDirectionsUrl(from, to));
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === "android"
        ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : Linking.openSettings(),
  };
}
