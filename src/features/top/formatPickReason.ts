import type { TFunction } from "i18next";

import type { Walk } from "@/domain/geo/distance";
import type { Origin } from "@/domain/geo/origin";
import type { PickReason } from "@/domain/recommendation/pickReason";
import { formatDistance, formatRating } from "@/i18n/formatNumbers";

export function formatPickReason(
  t: TFunction,
  reason: PickReason,
  walk: Walk,
  origin: Origin,
): string {
  switch (reason.kind) {
    case "rated":
      return t("reasons.rated", { rating: formatRating(reason.averageRating) });
    case "genreGap":
      return t("reasons.genreGap", {
        genre: t(`genres.${reason.genre}.noun`),
        dayCount: reason.dayCount,
      });
    case "newGenre":
      return t("reasons.newGenre", { genre: t(`genres.${reason.genre}.noun`) });
    case "closest":
      return origin.mode === "place"
        ? t("reasons.closestToPlace", { name: origin.name })
        : t("reasons.closest");
    case "shortWalk":
      return t("reasons.shortWalk", { distance: formatDistance(walk.distanceM) });
    default:
      return t(`reasons.${reason.kind}`);
  }
}
