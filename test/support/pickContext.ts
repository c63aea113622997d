import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { sortRecords } from "@/domain/diary/sortRecords";
import type { PickContext } from "@/domain/recommendation/picks";
import { buildTasteProfile } from "@/domain/recommendation/tasteProfile";

import { START_TIME, TODAY } from "./builders";

export function buildProfile(records: LunchRecord[] = [], aliases = new Map<string, string>()) {
  return buildTasteProfile(sortRecords(records, "date"), aliases, TODAY);
}

export function buildPickContext(overrides: Partial<PickContext>): PickContext {
  return {
    shopViews: [],
    rangeM: 1000,
    profile: buildProfile(),
    currentTime: new Date(START_TIME),
    skipClosedShops: true,
    isSaved: () => false,
    isHidden: () => false,
    ...overrides,
  };
}
