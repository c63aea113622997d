import { z } from "zod";

import { RANGES_M } from "@/domain/settings/settings";
import { CONDITIONS } from "@/domain/shop/searchFilter";

import { buildGurunaviGenreQueries } from "./gurunaviGenres";
import { parseGurunaviRecord } from "./gurunaviRecord";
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

const DEFAULT_BASE_URL = "https://api.gnavi.co.jp/RestSearchAPI/v3/";
const WGS84_COORDINATES_MODE = "2";
const MAX_PAGE_COUNT = 3;
const MAX_RECORD_COUNT = MAX_PAGE_COUNT * PAGE_SIZE;

const pageSchema = z.object({ total_hit_count: numberSchema, rest: z.array(z.unknown()) });
const failureSchema = z.object({ error: z.array(z.unknown()) });

async function fetchPage(getJson: GetJson, parameters: QueryParameters): Promise<RecordPage> {
  const { status, body } = await getJson(parameters);
  // Gurunavi reports zero results as HTTP 404 with its own error body.
  if (status === 404 && failureSchema.safeParse(body).success) {
    return { records: [], totalCount: 0 };
  }
  if (status !== 200) throw new ShopSourceError(`Source B returned HTTP ${status}`);

  const page = pageSchema.safeParse(body).data;
  if (!page) throw new ShopSourceError("Source B returned an unexpected body");
  return { records: page.rest, totalCount: page.total_hit_count };
}

/** The widest smaller range whose matches should fit the page limit, at uniform density. */
function findSmallerRangeM(rangeM: number, totalCount: number): number | undefined {
  const smallerRangesM = RANGES_M.filter((radiusM) => radiusM < rangeM);
  const fittingRangeM = smallerRangesM.findLast(
    (radiusM) => totalCount * (radiusM / rangeM) ** 2 <= MAX_RECORD_COUNT,
  );
  return fittingRangeM ?? smallerRangesM[0];
}

/**
 * Results have no distance order, so part of a range is not its nearest shops. A range with more
 * matches than the page limit is completed from the centre, by requesting a smaller one.
 */
async function fetchArea(getJson: GetJson, query: AreaQuery): Promise<RecordSet> {
  const fetchAreaPage: FetchPage = (pageIndex) =>
    fetchPage(getJson, {
      latitude: String(query.origin.lat),
      longitude: String(query.origin.lng),
      range: getRangeCode(query.rangeM),
      lunch: "1",
      offset_page: String(pageIndex + 1),
      ...query.filterParameters,
    });

  const firstPage = await fetchAreaPage(0);
  const smallerRangeM = findSmallerRangeM(query.rangeM, firstPage.totalCount);
  if (firstPage.totalCount <= MAX_RECORD_COUNT || smallerRangeM === undefined) {
    return fetchRemainingPages(fetchAreaPage, firstPage, MAX_PAGE_COUNT);
  }

  const innerArea = await fetchArea(getJson, { ...query, rangeM: smallerRangeM });
  return { records: [...innerArea.records, ...firstPage.records], isTruncated: true };
}

export function createGurunaviSource({
  apiKey = "",
  fetch,
  clock,
  baseUrl,
}: ShopSourceOptions & { baseUrl?: string }): ShopSource {
  const commonParameters = {
    keyid: apiKey,
    input_coordinates_mode: WGS84_COORDINATES_MODE,
    coordinates_mode: WGS84_COORDINATES_MODE,
    hit_per_page: String(PAGE_SIZE),
  };

  return createProviderSource(
    {
      endpoint: { sourceId: "B", url: baseUrl || DEFAULT_BASE_URL, commonParameters, fetch },
      hasApiKey: apiKey !== "",
      reportedConditions: CONDITIONS,
      conditionParameters: {
        hasNonSmoking: "no_smoking",
        acceptsEmoney: "e_money",
        acceptsCard: "card",
        hasWifi: "wifi",
        lunchAfter14: "late_lunch",
      },
      maxIdsPerRequest: 10,
      buildGenreQueries: buildGurunaviGenreQueries,
      fetchArea,
      fetchPage,
      parseRecord: parseGurunaviRecord,
    },
    clock,
  );
}
