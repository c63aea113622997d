import { Platform } from "react-native";

import type { Host } from "./host";

/** Imports lazily, because the phone host's native modules throw when a browser evaluates them. */
export async function loadHost(): Promise<Host> {
  if (Platform.OS === "web") return (await import("./browserHost")).createBrowserHost();
  return (await import("./phoneHost")).createPhoneHost();
}
