import type { MapViewProps } from "@/domain/geo/mapView";
import type { Position } from "@/domain/geo/position";
import { type ReactNode, useId, useImperativeHandle, useState } from "react";
import { Pressable, useColorScheme, View } from "react-native";
import { Defs, Path, Pattern, Polyline, Rect, Svg } from "react-native-svg";

const PALETTES = {
  light: { block: "#EDEFF1", street: "#FFFFFF", park: "#D5EAD5" },
  dark: { block: "#1F1D1B", street: "#34302D", park: "#1C2E20" },
};

/** Draws markers at their true relative positions over a decorative street grid. */
export default function SchematicMap({
  initialRegion,
  markers,
  polyline,
  topPadding = 0,
  onPress,
  ref,
}: MapViewProps): ReactNode {
  const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
  const patternId = useId();
  const [region, setRegion] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }));

  // Regions are square on the ground, so they fit the shorter side.
  const regionSize = Math.min(width, height - topPadding);

  function projectPosition({ lat, lng }: Position): [x: number, y: number] {
    return [
      width / 2 + ((lng - region.center.lng) / region.longitudeSpan) * regionSize,
      (height + topPadding) / 2 - ((lat - region.center.lat) / region.latitudeSpan) * regionSize,
    ];
  }

  return (
    <View
      testID="map"
      className="flex-1 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Pressable aria-hidden className="absolute inset-0" onPress={onPress}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={420}
              height={540}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(13)"
            >
              <Rect width={420} height={540} fill={palette.block} />
              <Rect x={70} y={170} width={140} height={100} fill={palette.park} />
              <Path
                d="M10 0V540M70 0V540M140 0V170M140 270V540M290 0V540M350 0V540M0 30H420M0 100H420M0 170H420M0 350H420M0 410H420M0 480H420"
                stroke={palette.street}
                strokeWidth={4}
              />
              <Path d="M210 0V540M0 270H420" stroke={palette.street} strokeWidth={12} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          {polyline && (
            <Polyline
              points={polyline.path.map(projectPosition).join(" ")}
              stroke={polyline.color}
              strokeWidth={5}
            />
          )}
        </Svg>
      </Pressable>
      {markers.map(
        ({ key, position, accessibilityLabel, size, zIndex, content, onPress: onMarkerPress }) => {
          const [x, y] = projectPosition(position);
          return (
            <Pressable
              key={key}
              role={onMarkerPress ? "button" : "img"}
              aria-label={accessibilityLabel}
              onPress={onMarkerPress}
              className="absolute items-center justify-center"
              style={{ left: x - size / 2, top: y - size / 2, width: size, height: size, zIndex }}
            >
              {content}
            </Pressable>
          );
        },
      )}
    </View>
  );
}
