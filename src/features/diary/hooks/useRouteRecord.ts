import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { useDiaryStore } from "@/providers/storeHooks";

/**
 * The record that the route's `recordId` parameter names, as it was when the screen opened, so
 * that the screen does not change while it closes after a deletion.
 */
export function useRouteRecord(): LunchRecord | undefined {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const records = useDiaryStore((state) => state.records);
  const [record] = useState(() => records.find(({ id }) => id === recordId));
  return record;
}
