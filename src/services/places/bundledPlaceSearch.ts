import type { Place } from "@/domain/geo/place";
import type { Position } from "@/domain/geo/position";

import { buildPlaceIndex, type FindPlaces, type MatchType } from "./placeIndex";
import { buildSearchKey, normalizePlaceText } from "./placeKeys";
import type { PlaceSearch } from "./placeSearch";

const MAX_SUGGESTION_COUNT = 30;
const MAX_QUERY_LENGTH = 100;
/** About 50 km. A box is precise enough here, and a short query has thousands of matches. */
const NEARBY_DEGREES = 0.5;
const STATION_SUFFIX_PATTERN = /(?:駅|えき|eki|sta(?:t|ti|tio|tion)?|stn)$/;
const TOWN_AFFIX_PATTERN = /^(?:北海道|東京都|京都府|大阪府|.{2,3}県)|(?:city|ward|town|village)$/;

type Lookup = { text: string; matchType: MatchType; kind?: Place["kind"] };

/** In ranking order. The text is tried with and without its suffix, because 植木 is "ueki". */
function listLookups(text: string): Lookup[] {
  const exact: Lookup = { text, matchType: "exact" };
  const partial: Lookup[] = [
    { text, matchType: "prefix" },
    { text, matchType: "substring" },
  ];

  const kind = STATION_SUFFIX_PATTERN.test(text) ? "station" : "town";
  const stem = text.replace(kind === "station" ? STATION_SUFFIX_PATTERN : TOWN_AFFIX_PATTERN, "");
  if (stem === text || /^[a-z]?$/.test(stem)) return [exact, ...partial];

  const toStemLookup = (lookup: Lookup): Lookup => ({ ...lookup, text: stem, kind });
  return [toStemLookup(exact), exact, ...partial, ...partial.map(toStemLookup)];
}

function runLookup(findPlaces: FindPlaces, { text, matchType, kind }: Lookup): Place[] {
  const key = buildSearchKey(text);
  const places = key === "" ? [] : findPlaces(key, matchType);
  return kind ? places.filter((place) => place.kind === kind) : places;
}

function moveNearbyFirst(places: Place[], userPosition: Position | undefined): Place[] {
  if (!userPosition) return places;
  const isNearby = ({ lat, lng }: Place): boolean =>
    Math.abs(lat - userPosition.lat) < NEARBY_DEGREES &&
    Math.abs(lng - userPosition.lng) < NEARBY_DEGREES;
  return places.filter(isNearby).concat(places.filter((place) => !isNearby(place)));
}

export function createBundledPlaceSearch(): PlaceSearch {
  let index: FindPlaces | null = null;

  function getIndex(): FindPlaces {
    // Required here and not imported, so that the data is not evaluated at launch.
    index ??= buildPlaceIndex(require("./data/stations.json"), require("./data/towns.json"));
    return index;
  }

  return {
    async preloadIndex() {
      getIndex();
    },

    async suggest(text, userPosition) {
      const suggestions = new Set<Place>();
      for (const lookup of listLookups(normalizePlaceText(text.slice(0, MAX_QUERY_LENGTH)))) {
        for (const place of moveNearbyFirst(runLookup(getIndex(), lookup), userPosition)) {
          suggestions.add(place);
          if (suggestions.size === MAX_SUGGESTION_COUNT) return [...suggestions];
        }
      }
      return [...suggestions];
    },
  };
}
