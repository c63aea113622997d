import type { Condition, SearchFilter } from "@/domain/shop/searchFilter";
import { SOURCE_IDS, type SourceId } from "@/domain/shop/shop";
import { useServices } from "@/providers/appContext";
import { useSearchStore } from "@/providers/storeHooks";
import { useActiveSourceIds } from "@/providers/useActiveSourceIds";

type UsableSearchFilter = {
  /** The chosen filter, without the conditions that no active source reports. */
  filter: SearchFilter;
  /** The active sources that report every condition of `filter`. No other can return a match. */
  sourceIds: SourceId[];
  /** The inactive source that `condition` needs. Undefined if an active source reports it. */
  findMissingSource: (condition: Condition) => SourceId | undefined;
};

export function useSearchFilter(): UsableSearchFilter {
  const { shopSources } = useServices();
  const activeSourceIds = useActiveSourceIds();
  const chosenFilter = useSearchStore((state) => state.filter);

  function reportsCondition(sourceId: SourceId, condition: Condition): boolean {
    return shopSources[sourceId].reportedConditions.includes(condition);
  }

  function findMissingSource(condition: Condition): SourceId | undefined {
    if (activeSourceIds.some((sourceId) => reportsCondition(sourceId, condition))) return undefined;
    return SOURCE_IDS.find((sourceId) => reportsCondition(sourceId, condition));
  }

  const conditions = chosenFilter.conditions.filter((condition) => !findMissingSource(condition));
  const sourceIds = activeSourceIds.filter((sourceId) =>
    conditions.every((condition) => reportsCondition(sourceId, condition)),
  );
  return { filter: { ...chosenFilter, conditions }, sourceIds, findMissingSource };
}
