import { RANGES_M } from "@/domain/settings/settings";

export const PAGE_SIZE = 100;

/** One response. `totalCount` is the number of matches over all pages. */
export type RecordPage = { records: unknown[]; totalCount: number };

export type RecordSet = { records: unknown[]; isTruncated: boolean };

export type FetchPage = (pageIndex: number) => Promise<RecordPage>;

/** Both providers number the same five radii from 1. Returns the smallest that covers `rangeM`. */
export function getRangeCode(rangeM: number): string {
  const smallerRangeCount = RANGES_M.filter((radiusM) => radiusM < rangeM).length;
  return String(Math.min(smallerRangeCount + 1, RANGES_M.length));
}

/** Fetches the pages that follow `firstPage` in parallel, up to `maxPageCount` in all. */
export async function fetchRemainingPages(
  fetchPage: FetchPage,
  firstPage: RecordPage,
  maxPageCount: number,
): Promise<RecordSet> {
  const totalPageCount = Math.ceil(firstPage.totalCount / PAGE_SIZE);
  const requests: Promise<RecordPage>[] = [];
  for (let pageIndex = 1; pageIndex < Math.min(totalPageCount, maxPageCount); pageIndex += 1) {
    requests.push(fetchPage(pageIndex));
  }

  return {
    records: [firstPage, ...(await Promise.all(requests))].flatMap((page) => page.records),
    isTruncated: totalPageCount > maxPageCount,
  };
}
