import type { Condition } from "@/domain/shop/searchFilter";

import type { IconName } from "../Icon";

export const CONDITION_ICONS: Record<Condition | "hasEnglishMenu", IconName> = {
  hasNonSmoking: "logo-no-smoking",
  acceptsEmoney: "phone-portrait-outline",
  acceptsCard: "card-outline",
  hasWifi: "wifi",
  lunchAfter14: "time-outline",
  hasEnglishMenu: "language-outline",
};
