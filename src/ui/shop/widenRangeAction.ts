import type { TFunction } from "i18next";

import { MAX_RANGE_M } from "@/domain/settings/settings";
import { openTab } from "@/lib/navigation";

import type { ButtonAction } from "../Button";

/** Undefined if `rangeM` is already the widest range. */
export function buildWidenRangeAction(t: TFunction, rangeM: number): ButtonAction | undefined {
  if (rangeM >= MAX_RANGE_M) return undefined;
  return { label: t("top.widenRange"), onPress: () => openTab("/settings") };
}
