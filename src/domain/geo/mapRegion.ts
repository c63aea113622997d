import { calculateDistanceM, offsetPosition } from "./distance";
import type { MapRegion } from "./mapView";
import type { Position } from "./position";

const MIN_RADIUS_M = 120;
// Keeps the region valid on a route from another continent.
const MAX_RADIUS_M = 2_000_000;
const ROUTE_MARGIN_FACTOR = 1.4;

export function buildRegionAround(center: Position, radiusM: number): MapRegion {
  const diameterM = 2 * Math.min(Math.max(radiusM, MIN_RADIUS_M), MAX_RADIUS_M);
  const corner = offsetPosition(center, diameterM, diameterM);
  return { center, latitudeSpan: corner.lat - center.lat, longitudeSpan: corner.lng - center.lng };
}

export function buildRegionBetween(from: Position, to: Position): MapRegion {
  const center = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
  return buildRegionAround(center, (calculateDistanceM(from, to) / 2) * ROUTE_MARGIN_FACTOR);
}
