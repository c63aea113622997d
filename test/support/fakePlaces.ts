import type { Place } from "@/domain/geo/place";
import type { PlaceSearch } from "@/services/places/placeSearch";
import type { Router } from "@/services/places/router";

function buildStation(name: string, romaji: string, lat: number, lng: number): Place {
  return {
    id: name,
    kind: "station",
    name,
    romaji,
    prefecture: "東京都",
    prefectureRomaji: "Tokyo",
    lines: ["JR山手線"],
    lat,
    lng,
  };
}

export const STATIONS = [
  buildStation("渋谷", "Shibuya", 35.658, 139.701),
  buildStation("新宿", "Shinjuku", 35.69, 139.7),
  buildStation("池袋", "Ikebukuro", 35.73, 139.711),
  buildStation("上野", "Ueno", 35.714, 139.777),
  buildStation("品川", "Shinagawa", 35.629, 139.739),
];

export function createFakePlaceSearch({ isOffline = false } = {}): PlaceSearch {
  return {
    preloadIndex: jest.fn(async () => undefined),
    async suggest(text) {
      if (isOffline) throw new Error("offline");
      return STATIONS.filter((station) => station.romaji === text);
    },
  };
}

export function createFakeRouter({ isOffline = false } = {}): Router {
  return {
    async walk(from, to) {
      if (isOffline) throw new Error("offline");
      return { path: [from, to], distanceM: 640, walkMin: 8 };
    },
  };
}
