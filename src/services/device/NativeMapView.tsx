import Constants from "expo-constants";
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, useColorScheme, View } from "react-native";
import MapView, {
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";

import type { MapMarker, MapRegion, MapViewProps } from "@/domain/geo/mapView";
import type { Position } from "@/domain/geo/position";

const RECENTER_DURATION_MS = 300;
/** How long a marker keeps being redrawn after its layout, so that its text has been painted. */
const MARKER_TRACKING_DURATION_MS = 300;

function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

/** Without a key, MapView crashes on Android, while iOS can use Apple Maps. */
export function canShowNativeMap(): boolean {
  return Platform.OS === "ios" || hasGoogleMapsKey();
}

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion({ center, latitudeSpan, longitudeSpan }: MapRegion): Region {
  return { ...toLatLng(center), latitudeDelta: latitudeSpan, longitudeDelta: longitudeSpan };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={toLatLng(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={marker.onPress}
    >
      <View
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        className="items-center justify-center"
        style={{ width: marker.size, height: marker.size }}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

export default function NativeMapView({
  initialRegion,
  markers,
  polyline,
  isInteractive,
  topPadding = 0,
  onPress,
  ref,
}: MapViewProps): ReactNode {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) =>
      mapRef.current?.animateToRegion(toNativeRegion(region), RECENTER_DURATION_MS),
  }));

  return (
    <MapView
      // Android reads `userInterfaceStyle` only at creation.
      key={colorScheme}
      ref={mapRef}
      style={{ flex: 1 }}
      provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : undefined}
      userInterfaceStyle={colorScheme}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: topPadding, right: 0, bottom: 0, left: 0 }}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // The map also receives a press on a marker.
      onPress={(event) => event.nativeEvent.action !== "marker-press" && onPress?.()}
      // Any `liteMode` value, even false, disables Android's colour scheme.
      {...(!isInteractive && { liteMode: true })}
    >
      {polyline && (
        <Polyline
          coordinates={polyline.path.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={5}
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
