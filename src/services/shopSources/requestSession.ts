import type { SourceId } from "@/domain/shop/shop";

import type { ShopSourceOptions } from "./shopSource";
import { ShopSourceError } from "./shopSourceError";

const REQUEST_TIMEOUT_MS = 8000;

export type QueryParameters = Record<string, string>;

export type JsonResponse = { status: number; body: unknown };

export type GetJson = (parameters: QueryParameters) => Promise<JsonResponse>;

export type Endpoint = {
  sourceId: SourceId;
  url: string;
  /** Sent with every request; includes the API key. */
  commonParameters: QueryParameters;
  fetch: ShopSourceOptions["fetch"];
};

async function requestJson(
  { sourceId, url, commonParameters, fetch }: Endpoint,
  parameters: QueryParameters,
  signal: AbortSignal,
): Promise<JsonResponse> {
  const query = new URLSearchParams({ ...commonParameters, ...parameters });
  // expo/fetch ignores the `cache` option, and a cached URL would hold the key and the position.
  const headers = { "Cache-Control": "no-store" };

  const response = await fetch(`${url}?${query}`, { headers, signal }).catch(() => {
    throw new ShopSourceError(`Source ${sourceId} could not be reached`);
  });
  const body: unknown = await response.json().catch(() => {
    throw new ShopSourceError(
      `Source ${sourceId} returned HTTP ${response.status} without valid JSON`,
    );
  });
  return { status: response.status, body };
}

/** Runs `task` with one timeout over all of its requests and their bodies. */
export async function runRequestSession<Result>(
  endpoint: Endpoint,
  callerSignal: AbortSignal | undefined,
  task: (getJson: GetJson) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequests = (): void => controller.abort();
  callerSignal?.addEventListener("abort", abortRequests);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const message = `Source ${endpoint.sourceId} timed out after ${REQUEST_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new ShopSourceError(message)), REQUEST_TIMEOUT_MS);
  });

  try {
    const result = task((parameters) => requestJson(endpoint, parameters, controller.signal));
    return await Promise.race([result, timeout]);
  } catch (error) {
    abortRequests();
    throw error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abortRequests);
  }
}
