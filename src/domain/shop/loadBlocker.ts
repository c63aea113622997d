/** A reason why a screen has no shops to show. */
export type LoadBlocker =
  "noApiKey" | "offline" | "locationServicesOff" | "noPosition" | "allSourcesFailed";
