import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { logError } from "@/lib/logError";

import { useActions } from "./appContext";

/** A refresh that the user asks for: it takes a new position and bypasses the cache. */
export function useNearbyRefresh(): { isRefreshing: boolean; refreshNearby: () => void } {
  const { refreshNearby } = useActions();
  const { isRunning, startTask } = useExclusiveTask(refreshNearby, (error) =>
    logError("Refreshing nearby shops failed", error),
  );
  return { isRefreshing: isRunning, refreshNearby: startTask };
}
