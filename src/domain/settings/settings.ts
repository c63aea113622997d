import type { SourceId } from "../shop/shop";

export const RANGES_M = [300, 500, 1000, 2000, 3000] as const;
export const MAX_RANGE_M = 3000;
export const RESULT_COUNTS = [20, 50, 100] as const;

export type RangeM = (typeof RANGES_M)[number];

export type Settings = {
  reminderOn: boolean;
  reminderWeekdaysOnly: boolean;
  rangeM: RangeM;
  maxResults: (typeof RESULT_COUNTS)[number];
  skipClosedShops: boolean;
  sources: SourceId[];
  notifPromptShown: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  reminderOn: false,
  reminderWeekdaysOnly: false,
  rangeM: 1000,
  maxResults: 50,
  skipClosedShops: true,
  sources: ["A", "B"],
  notifPromptShown: false,
};
