import type { ReactNode, Ref } from "react";

import type { Position } from "./position";

/** The area a map shows: its centre and its full extent in degrees. */
export type MapRegion = { center: Position; latitudeSpan: number; longitudeSpan: number };

export type MapMarker = {
  /** Must change whenever `content` does, because a native marker is drawn once per key. */
  key: string;
  position: Position;
  accessibilityLabel: string;
  /** Width and height of `content` in points. The marker is anchored at its centre. */
  size: number;
  zIndex: number;
  content: ReactNode;
  onPress?: () => void;
};

export type MapViewHandle = { animateToRegion: (region: MapRegion) => void };

/** The contract between the screens and an injected map. The map fills its parent. */
export type MapViewProps = {
  initialRegion: MapRegion;
  markers: MapMarker[];
  polyline?: { path: Position[]; color: string };
  /** False for a mini map, which takes no touches. */
  isInteractive: boolean;
  /** Points covered by an overlay. The map centres itself in the area below. */
  topPadding?: number;
  onPress?: () => void;
  ref?: Ref<MapViewHandle>;
};
