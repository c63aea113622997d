import { SOURCE_IDS, type SourceId } from "@/domain/shop/shop";

import type { ShopSource } from "./shopSource";

/**
 * The sources to request: those that are enabled and have a key. If a build lacks the key of the
 * only enabled source, the one that has a key takes over, since one source is required.
 */
export function getActiveSourceIds(
  shopSources: Record<SourceId, ShopSource>,
  enabledSourceIds: SourceId[],
): SourceId[] {
  const usableSourceIds = SOURCE_IDS.filter((sourceId) => shopSources[sourceId].hasApiKey);
  const activeSourceIds = usableSourceIds.filter((sourceId) => enabledSourceIds.includes(sourceId));
  return activeSourceIds.length > 0 ? activeSourceIds : usableSourceIds;
}
