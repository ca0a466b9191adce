import * as Location from "expo-location";

import { nativeLocation } from "@/lib/device/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40, longitude: -75, accuracy: 5 } })),
}));

test("a refused prompt rejects with the location permission", async () => {
  await expect(nativeLocation.requestPermission()).rejects.toMatchObject({ permission: "location" });
});

test("the position is the fix's coordinates", async () => {
  expect(await nativeLocation.findPosition()).toEqual({ latitude: 40, longitude: -75 });
});

test("the position is null without the permission", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await nativeLocation.findPosition()).toBeNull();
});

test("the position is null while location services are off", async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error("Location services are disabled"));

  expect(await nativeLocation.findPosition()).toBeNull();
});
