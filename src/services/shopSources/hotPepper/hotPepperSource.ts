import { z } from "zod";

import { buildHotPepperGenreQueries } from "./hotPepperGenres";
import { parseHotPepperRecord } from "./hotPepperRecord";
import {
  type FetchPage,
  fetchRemainingPages,
  getRangeCode,
  PAGE_SIZE,
  type RecordPage,
  type RecordSet,
} from "../paging";
import { type AreaQuery, createProviderSource } from "../providerSource";
import { numberSchema } from "../recordFields";
import type { GetJson, QueryParameters } from "../requestSession";
import type { ShopSource, ShopSourceOptions } from "../shopSource";
import { ShopSourceError } from "../shopSourceError";

const ENDPOINT_URL = "https://webservice.recruit.co.jp/hotpepper/gourmet/v1/";

const pageSchema = z.object({
  results: z.object({ results_available: numberSchema, shop: z.array(z.unknown()) }),
});
const failureSchema = z.object({
  results: z.object({ error: z.array(z.object({ code: numberSchema })) }),
});

async function fetchPage(getJson: GetJson, parameters: QueryParameters): Promise<RecordPage> {
  const { status, body } = await getJson(parameters);
  if (status !== 200) throw new ShopSourceError(`Source A returned HTTP ${status}`);

  const page = pageSchema.safeParse(body).data?.results;
  if (page) return { records: page.shop, totalCount: page.results_available };

  // Hot Pepper reports its errors inside HTTP 200.
  const errorCode = failureSchema.safeParse(body).data?.results.error[0]?.code;
  throw new ShopSourceError(
    errorCode
      ? `Source A returned error code ${errorCode}`
      : "Source A returned an unexpected body",
  );
}

/** A location search is sorted by distance, so the first pages hold the nearest shops. */
async function fetchArea(getJson: GetJson, query: AreaQuery): Promise<RecordSet> {
  const fetchAreaPage: FetchPage = (pageIndex) =>
    fetchPage(getJson, {
      lat: String(query.origin.lat),
      lng: String(query.origin.lng),
      range: getRangeCode(query.rangeM),
      lunch: "1",
      start: String(pageIndex * PAGE_SIZE + 1),
      ...query.filterParameters,
    });
  const maxPageCount = Math.ceil(query.recordCount / PAGE_SIZE);
  return fetchRemainingPages(fetchAreaPage, await fetchAreaPage(0), maxPageCount);
}

export function createHotPepperSource({
  apiKey = "",
  fetch,
  clock,
}: ShopSourceOptions): ShopSource {
  const commonParameters = {
    key: apiKey,
    format: "json",
    datum: "world",
    count: String(PAGE_SIZE),
  };

  return createProviderSource(
    {
      endpoint: { sourceId: "A", url: ENDPOINT_URL, commonParameters, fetch },
      hasApiKey: apiKey !== "",
      reportedConditions: ["hasNonSmoking", "acceptsCard", "hasWifi", "lunchAfter14"],
      conditionParameters: { hasNonSmoking: "non_smoking", acceptsCard: "card", hasWifi: "wifi" },
      maxIdsPerRequest: 20,
      buildGenreQueries: buildHotPepperGenreQueries,
      fetchArea,
      fetchPage,
      parseRecord: parseHotPepperRecord,
    },
    clock,
  );
}
