import { SOURCE_IDS } from "@/domain/shop/shop";

import { buildDenseShops } from "../../../dev/shops/sampleShops";
import {
  createStandInServer,
  createStandInSources,
  type StandInOptions,
} from "../../../dev/shops/standInSources";
import { buildStandInShop } from "../../support/builders";

const ORIGIN = { lat: 35.68, lng: 139.77 };

describe.each(SOURCE_IDS)("source %s", (sourceId) => {
  function createSource({ shops = [], ...options }: Partial<StandInOptions> = {}) {
    const server = createStandInServer({
      ...options,
      shops: shops.map((shop) => ({ ...shop, sourceIds: [sourceId] })),
    });
    const source = createStandInSources(server, { getCurrentTime: () => new Date() })[sourceId];
    const searchNearby = (signal?: AbortSignal) =>
      source.search(ORIGIN.lat, ORIGIN.lng, 1000, 100, signal);
    return { server, source, searchNearby };
  }

  afterEach(() => jest.useRealTimers());

  test("returns no shops for zero results", async () => {
    expect(await createSource().searchNearby()).toEqual([]);
  });

  test("returns the nearest 100 shops of a dense area", async () => {
    const shops = await createSource({ shops: buildDenseShops(900) }).searchNearby();

    expect([shops.length, shops.at(-1)?.id.slice(-3)]).toEqual([100, "100"]);
  });

  test("pages through a filtered search", async () => {
    const { source } = createSource({ shops: buildDenseShops(250) });

    const { shops, isTruncated } = await source.searchFiltered(ORIGIN, 1000, {
      genres: [],
      conditions: [],
    });

    expect([shops.length, isTruncated]).toEqual([250, false]);
  });

  test("reports that the page limit cut a filtered search", async () => {
    const { source } = createSource({ shops: buildDenseShops(301) });

    expect(await source.searchFiltered(ORIGIN, 1000, { genres: [], conditions: [] })).toMatchObject(
      { isTruncated: true },
    );
  });

  test("narrows a filtered search to the genre", async () => {
    const { source } = createSource({
      shops: [buildStandInShop({ genre: "curry" }), buildStandInShop({ genre: "cafe" })],
    });

    const { shops } = await source.searchFiltered(ORIGIN, 1000, {
      genres: ["curry"],
      conditions: [],
    });

    expect(shops.map((shop) => shop.genre)).toEqual(["curry"]);
  });

  test("sets a condition that was sent as a filter on every result", async () => {
    const { source } = createSource({
      shops: [buildStandInShop({ conditions: ["hasWifi"] }), buildStandInShop()],
    });

    const { shops } = await source.searchFiltered(ORIGIN, 1000, {
      genres: [],
      conditions: ["hasWifi"],
    });

    expect(shops.map((shop) => shop.hasWifi)).toEqual([true]);
  });

  test("splits a request by id at the provider's limit", async () => {
    const { server, source } = createSource();

    await source.fetchByIds(Array.from({ length: 25 }, (_, index) => `${sourceId}:${index}`));

    const idCounts = server.requests.map(
      (request) => request.searchParams.get("id")?.split(",").length,
    );
    expect(idCounts).toEqual({ A: [20, 5], B: [10, 10, 5] }[sourceId]);
  });

  test("times out after 8 s, even while a body is still arriving", async () => {
    jest.useFakeTimers();
    const { server, searchNearby } = createSource();
    server.fetch = async () => new Response(new ReadableStream());

    const outcome = searchNearby().catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await outcome).toBe(`Source ${sourceId} timed out after 8000 ms`);
  });

  test("counts all pages against one timeout", async () => {
    jest.useFakeTimers();
    const { source } = createSource({ shops: buildDenseShops(250), latencyMs: 5000 });

    const outcome = source
      .searchFiltered(ORIGIN, 1000, { genres: [], conditions: [] })
      .catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await outcome).toBe(`Source ${sourceId} timed out after 8000 ms`);
  });

  test("aborts its request when the caller's signal aborts", async () => {
    const controller = new AbortController();
    const result = createSource({ latencyMs: 5000 }).searchNearby(controller.signal);

    controller.abort();

    await expect(result).rejects.toThrow("could not be reached");
  });

  test("keeps the API key out of a network error", async () => {
    const { server, searchNearby } = createSource();
    server.fetch = (url) => Promise.reject(new Error(`Could not connect to ${url}`));

    const error = await searchNearby().catch((reason) => reason);

    expect([error.message, error.cause]).toEqual([
      `Source ${sourceId} could not be reached`,
      undefined,
    ]);
  });
});
