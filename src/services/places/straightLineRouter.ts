import { measureWalk } from "@/domain/geo/distance";

import type { Router } from "./router";

export function createStraightLineRouter(): Router {
  return { walk: async (from, to) => ({ path: [from, to], ...measureWalk(from, to) }) };
}
