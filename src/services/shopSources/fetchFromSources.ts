import type { SourceId } from "@/domain/shop/shop";
import { logError } from "@/lib/logError";

export type FetchProgress<Result> = {
  results: Result[];
  failedSourceIds: SourceId[];
  isComplete: boolean;
};

/**
 * Requests the sources in parallel and reports after each one settles, so a slow source never
 * delays a fast one. Reports nothing once `signal` has aborted.
 */
export async function fetchFromSources<Result>(
  sourceIds: SourceId[],
  signal: AbortSignal,
  fetchFromSource: (sourceId: SourceId) => Promise<Result>,
  onProgress: (progress: FetchProgress<Result>) => void,
): Promise<void> {
  let results: Result[] = [];
  let failedSourceIds: SourceId[] = [];

  async function settleSource(sourceId: SourceId): Promise<void> {
    try {
      const result = await fetchFromSource(sourceId);
      results = [...results, result];
    } catch (error) {
      if (!signal.aborted) logError(`Request to source ${sourceId} failed`, error);
      failedSourceIds = [...failedSourceIds, sourceId];
    }
    if (signal.aborted) return;
    const isComplete = results.length + failedSourceIds.length === sourceIds.length;
    onProgress({ results, failedSourceIds, isComplete });
  }

  await Promise.all(sourceIds.map(settleSource));
}
