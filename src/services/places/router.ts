import type { Position } from "@/domain/geo/position";

export type WalkingRoute = { path: Position[]; distanceM: number; walkMin: number };

export type Router = { walk: (from: Position, to: Position) => Promise<WalkingRoute> };
