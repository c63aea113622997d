import type { Position } from "@/domain/geo/position";
import type { Condition, SearchFilter } from "@/domain/shop/searchFilter";
import type { Shop } from "@/domain/shop/shop";
import { getProviderId } from "@/domain/shop/shopId";
import { buildShopView, compareByDistance } from "@/domain/shop/shopView";
import { removeDuplicates, splitIntoChunks } from "@/lib/arrays";

import type { Clock } from "../clock";
import type { RecordPage, RecordSet } from "./paging";
import {
  type Endpoint,
  type GetJson,
  type QueryParameters,
  runRequestSession,
} from "./requestSession";
import type { ShopSource } from "./shopSource";
import { ShopSourceError } from "./shopSourceError";

const MAX_FILTERED_RECORD_COUNT = 300;

export type AreaQuery = {
  origin: Position;
  rangeM: number;
  /** How many of the nearest records the caller needs. */
  recordCount: number;
  filterParameters: QueryParameters;
};

export type ParsedRecord = { shop: Shop; servesLunch: boolean };

/** What differs between providers. `createProviderSource` adds everything they share. */
export type Provider = {
  endpoint: Endpoint;
  hasApiKey: boolean;
  reportedConditions: readonly Condition[];
  /** The request parameter of each condition that the provider can filter by. */
  conditionParameters: Partial<Record<Condition, string>>;
  maxIdsPerRequest: number;
  /** One set of parameters per request. Together the requests cover every shop of `genres`. */
  buildGenreQueries: (genres: SearchFilter["genres"]) => QueryParameters[];
  fetchArea: (getJson: GetJson, query: AreaQuery) => Promise<RecordSet>;
  fetchPage: (getJson: GetJson, parameters: QueryParameters) => Promise<RecordPage>;
  /** Null if the record is invalid. */
  parseRecord: (record: unknown, fetchedAt: string) => ParsedRecord | null;
};

export function createProviderSource(provider: Provider, clock: Clock): ShopSource {
  const { endpoint, conditionParameters } = provider;

  function parseRecords(records: unknown[]): ParsedRecord[] {
    const fetchedAt = clock.getCurrentTime().toISOString();
    const parsedRecords = records.flatMap(
      (record) => provider.parseRecord(record, fetchedAt) ?? [],
    );
    if (records.length > 0 && parsedRecords.length === 0) {
      throw new ShopSourceError(
        `Source ${endpoint.sourceId} returned ${records.length} records, none of them valid`,
      );
    }
    return removeDuplicates(parsedRecords, ({ shop }) => shop.id);
  }

  function parseLunchShops(records: unknown[]): Shop[] {
    return parseRecords(records).flatMap(({ shop, servesLunch }) => (servesLunch ? shop : []));
  }

  return {
    hasApiKey: provider.hasApiKey,
    reportedConditions: provider.reportedConditions,

    search: (lat, lng, rangeM, max, signal) =>
      runRequestSession(endpoint, signal, async (getJson) => {
        const origin = { lat, lng };
        const query = { origin, rangeM, recordCount: max, filterParameters: {} };
        const { records } = await provider.fetchArea(getJson, query);
        return parseLunchShops(records)
          .map((shop) => buildShopView(shop, origin))
          .sort(compareByDistance)
          .slice(0, max)
          .map(({ shop }) => shop);
      }),

    searchFiltered: (origin, rangeM, filter, signal) =>
      runRequestSession(endpoint, signal, async (getJson) => {
        const conditionQuery: QueryParameters = {};
        // A condition sent as a filter holds for every result, even with no response field for it.
        const impliedFlags: Partial<Record<Condition, true>> = {};
        for (const condition of filter.conditions) {
          const parameter = conditionParameters[condition];
          if (!parameter) continue;
          conditionQuery[parameter] = "1";
          impliedFlags[condition] = true;
        }

        const recordSets = await Promise.all(
          provider.buildGenreQueries(filter.genres).map((genreQuery) =>
            provider.fetchArea(getJson, {
              origin,
              rangeM,
              recordCount: MAX_FILTERED_RECORD_COUNT,
              filterParameters: { ...conditionQuery, ...genreQuery },
            }),
          ),
        );
        const shops = parseLunchShops(recordSets.flatMap((recordSet) => recordSet.records));
        return {
          shops: shops.map((shop) => ({ ...shop, ...impliedFlags })),
          isTruncated: recordSets.some((recordSet) => recordSet.isTruncated),
        };
      }),

    fetchByIds: (shopIds, signal) =>
      runRequestSession(endpoint, signal, async (getJson) => {
        const idChunks = splitIntoChunks(shopIds.map(getProviderId), provider.maxIdsPerRequest);
        const pages = await Promise.all(
          idChunks.map((providerIds) => provider.fetchPage(getJson, { id: providerIds.join(",") })),
        );
        return parseRecords(pages.flatMap((page) => page.records)).map(({ shop }) => shop);
      }),
  };
}
