import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { nativeMap } from "@/lib/device/map";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker", UrlTile: "UrlTile" }));

const COORDINATES = { latitude: 40, longitude: -75 };

function renderCanvas() {
  Constants.expoConfig.extra = { mapboxToken: "pk.example", hasGoogleMapsKey: true };
  const onPress = jest.fn();
  const region = { ...COORDINATES, latitudeDelta: 1, longitudeDelta: 1 };
  render(<nativeMap.Canvas region={region} markers={[]} isDark={false} onPress={onPress} />);
  return onPress;
}

test("the map is unavailable without a Mapbox token", () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(nativeMap.isAvailable()).toBe(false);
});

test("only Android needs a Google Maps key", () => {
  Constants.expoConfig.extra = { mapboxToken: "pk.example", hasGoogleMapsKey: false };

  expect(nativeMap.isAvailable()).toBe(Platform.OS !== "android");
});

test("tiles are requested from Mapbox with the token", () => {
  renderCanvas();

  expect(screen.UNSAFE_getByType("UrlTile").props.urlTemplate).toMatch(
    /^https:\/\/api\.mapbox\.com\/.+\{z\}\/\{x\}\/\{y\}.*access_token=pk\.example$/,
  );
});

test.each([
  ["press", [[COORDINATES]]],
  ["marker-press", []],
])("a %s event reports the map presses %j", (action, expectedCalls) => {
  const onPress = renderCanvas();

  fireEvent.press(screen.UNSAFE_getByType("MapView"), { nativeEvent: { action, coordinate: COORDINATES } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test("the map shows Mapbox's logo", () => {
  renderCanvas();

  expect(screen.getByLabelText("Mapbox")).toBeOnTheScreen();
});
