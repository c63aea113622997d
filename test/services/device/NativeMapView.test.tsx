import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, Text } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";

import type { MapViewProps } from "@/domain/geo/mapView";
import NativeMapView, { canShowNativeMap } from "@/services/device/NativeMapView";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: jest.fn((props) => props.children),
  Marker: jest.fn((props) => props.children),
  Polyline: jest.fn(() => null),
  PROVIDER_GOOGLE: "google",
}));

const POSITION = { lat: 35, lng: 139 };
const MARKER = {
  key: "pin",
  position: POSITION,
  accessibilityLabel: "Aoba",
  size: 44,
  zIndex: 1,
  content: <Text>Pin</Text>,
  onPress: jest.fn(),
};

const getLastProps = (component: unknown) => (component as jest.Mock).mock.lastCall[0];

function setHasKey(hasKey: boolean) {
  const expoConfig = { extra: { hasGoogleMapsKey: { [Platform.OS]: hasKey } } };
  Object.assign(Constants, { expoConfig });
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const initialRegion = { center: POSITION, latitudeSpan: 0.01, longitudeSpan: 0.02 };
  return render(
    <NativeMapView initialRegion={initialRegion} markers={[MARKER]} isInteractive {...props} />,
  );
}

test("without a key, only iOS can show a map", () => {
  setHasKey(false);

  expect(canShowNativeMap()).toBe(Platform.select({ ios: true, android: false }));
});

test.each([
  [true, "google"],
  [false, undefined],
])("with hasKey %s the provider is %s", async (hasKey, expectedProvider) => {
  setHasKey(hasKey);

  await renderMap();

  expect(getLastProps(MapView).provider).toBe(expectedProvider);
});

test("passes the region as initialRegion", async () => {
  await renderMap();

  expect(getLastProps(MapView).initialRegion).toEqual({
    latitude: 35,
    longitude: 139,
    latitudeDelta: 0.01,
    longitudeDelta: 0.02,
  });
});

test("an interactive map has no liteMode prop", async () => {
  await renderMap();

  expect(getLastProps(MapView)).not.toHaveProperty("liteMode");
});

test("a mini map uses lite mode with no toolbar", async () => {
  await renderMap({ isInteractive: false });

  expect(getLastProps(MapView)).toMatchObject({ liteMode: true, toolbarEnabled: false });
});

test("a marker handles its own press", async () => {
  await renderMap();

  expect(getLastProps(Marker)).toMatchObject({ onPress: MARKER.onPress, stopPropagation: true });
});

test("a marker press is not reported as a map press", async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  getLastProps(MapView).onPress({ nativeEvent: { action: "marker-press" } });

  expect(onPress).not.toHaveBeenCalled();
});

test("a marker stops tracking view changes after its layout", async () => {
  jest.useFakeTimers();
  await renderMap();
  expect(getLastProps(Marker).tracksViewChanges).toBe(true);

  await fireEvent(screen.getByText("Pin").parent!, "layout");
  await act(() => jest.advanceTimersByTime(300));

  expect(getLastProps(Marker).tracksViewChanges).toBe(false);
});

test("draws the route as a solid line", async () => {
  await renderMap({ polyline: { path: [POSITION], color: "red" } });

  expect(getLastProps(Polyline)).toEqual({
    coordinates: [{ latitude: 35, longitude: 139 }],
    strokeColor: "red",
    strokeWidth: 5,
  });
});
