import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { logError } from "./logError";

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch((error) =>
    logError("Playing a haptic failed", error),
  );
}
