import { offsetPosition } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";
import { RANGES_M } from "@/domain/settings/settings";
import type { SourceId } from "@/domain/shop/shop";
import type { Clock } from "@/services/clock";
import type { Services } from "@/services/services";
import { createGurunaviSource } from "@/services/shopSources/gurunavi/gurunaviSource";
import { createHotPepperSource } from "@/services/shopSources/hotPepper/hotPepperSource";
import type { ShopSourceOptions } from "@/services/shopSources/shopSource";

import { gurunaviFormat } from "./gurunaviFormat";
import { hotPepperFormat } from "./hotPepperFormat";
import { SAMPLE_SHOPS } from "./sampleShops";
import type { StandInShop } from "./standInShop";
import type { WireResponse } from "./wireFormat";
import { DEFAULT_POSITION } from "../standIns/fakeLocation";

const FORMATS = { A: hotPepperFormat, B: gurunaviFormat };
const MODE_LATENCIES_MS: Partial<Record<SourceMode, number>> = { slow: 5000, stalled: 60_000 };

export type SourceMode = "normal" | "slow" | "stalled" | "refusing" | "empty" | "noKey";

export type StandInOptions = {
  shops: StandInShop[];
  modes: Partial<Record<SourceId, SourceMode>>;
  latencyMs: number;
};

export type StandInServer = {
  /** Changing these changes later responses. */
  options: StandInOptions;
  requests: URL[];
  fetch: ShopSourceOptions["fetch"];
};

function waitUnlessAborted(durationMs: number, signal: RequestInit["signal"]): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new Error("The request was aborted"));
    });
  });
}

export function getShopPosition(
  { distanceM, bearingRadians }: StandInShop,
  origin: Position,
): Position {
  return offsetPosition(
    origin,
    distanceM * Math.cos(bearingRadians),
    distanceM * Math.sin(bearingRadians),
  );
}

/** Answers in each provider's wire format, honouring range, filters, ids and paging. */
export function createStandInServer(initialOptions: Partial<StandInOptions> = {}): StandInServer {
  const options: StandInOptions = {
    shops: SAMPLE_SHOPS,
    modes: {},
    latencyMs: 0,
    ...initialOptions,
  };
  const requests: URL[] = [];
  // A request by id has no origin, so its shops stay where the latest search put them.
  let origin = DEFAULT_POSITION;

  function buildResponse(sourceId: SourceId, query: URLSearchParams): WireResponse {
    const format = FORMATS[sourceId];
    if (options.modes[sourceId] === "refusing") return format.refusal;
    if (options.modes[sourceId] === "empty") return format.buildPage([], query);

    const ids = query.get("id")?.split(",");
    const rangeM = RANGES_M[Number(query.get("range")) - 1] ?? 0;
    if (!ids) {
      origin = {
        lat: Number(query.get(format.latitudeParameter)),
        lng: Number(query.get(format.longitudeParameter)),
      };
    }

    const conditions = [...query.keys()].flatMap(
      (parameter) => format.conditionParameters[parameter] ?? [],
    );
    const records = options.shops
      .filter((shop) => conditions.every((condition) => shop.conditions.includes(condition)))
      .filter((shop) => shop.sourceIds.includes(sourceId) && format.matchesQuery(shop, query))
      .filter((shop) => (ids ? ids.includes(format.buildId(shop)) : shop.distanceM <= rangeM))
      .sort((first, second) => first.distanceM - second.distanceM)
      .map((shop) => format.buildRecord(shop, getShopPosition(shop, origin)));
    return format.buildPage(records, query);
  }

  return {
    options,
    requests,
    async fetch(url, init) {
      const request = new URL(url);
      requests.push(request);
      const sourceId = request.pathname.includes("hotpepper") ? "A" : "B";
      const latencyMs = MODE_LATENCIES_MS[options.modes[sourceId] ?? "normal"] ?? options.latencyMs;
      const { status, body } = buildResponse(sourceId, request.searchParams);
      if (latencyMs > 0) await waitUnlessAborted(latencyMs, init?.signal);
      return new Response(JSON.stringify(body), { status });
    },
  };
}

/** The real adapters, connected to `server`. */
export function createStandInSources(server: StandInServer, clock: Clock): Services["shopSources"] {
  function buildOptions(sourceId: SourceId): ShopSourceOptions {
    const apiKey = server.options.modes[sourceId] === "noKey" ? undefined : "stand-in-key";
    return { apiKey, fetch: (url, init) => server.fetch(url, init), clock };
  }

  return {
    A: createHotPepperSource(buildOptions("A")),
    B: createGurunaviSource(buildOptions("B")),
  };
}
