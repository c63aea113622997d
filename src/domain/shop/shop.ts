import type { Genre } from "./genre";
import type { Position } from "../geo/position";
import type { WeeklyHours } from "../hours/lunchRange";

/** A is Hot Pepper Gourmet; B is Rakuten Gurunavi. */
export const SOURCE_IDS = ["A", "B"] as const;

export type SourceId = (typeof SOURCE_IDS)[number];

/** A missing text field is "". Any other missing field is null. */
export type Shop = Position & {
  /** `<source>:<the provider's id>`. */
  id: string;
  source: SourceId;
  name: string;
  genre: Genre;
  sourceGenreName: string | null;
  address: string;
  access: string;
  /** The provider's own text. */
  openHours: string;
  /** The provider's own text. */
  closedDays: string;
  /** The usual weekday lunch range, such as "11:00–15:00", or "11:00–" if its end is unknown. */
  lunchHours: string | null;
  weeklyHours: WeeklyHours | null;
  /** The lunch price in yen, never a dinner figure. */
  avgBudget: number | null;
  dinnerBudget: number | null;
  couponUrl: string | null;
  pageUrl: string | null;
  photoUrl: string | null;
  hasNonSmoking: boolean | null;
  acceptsEmoney: boolean | null;
  acceptsCard: boolean | null;
  hasWifi: boolean | null;
  lunchAfter14: boolean | null;
  hasEnglishMenu: boolean | null;
  /** ISO 8601 date and time. */
  fetchedAt: string;
};
