import type { Walk } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";

export type WalkingRoute = Walk & { path: Position[] };

export type Router = { walk: (from: Position, to: Position) => Promise<WalkingRoute> };
