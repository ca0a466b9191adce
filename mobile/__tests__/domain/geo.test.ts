import { calculateDistanceMeters, getEnclosingRegion, getPinCoordinates } from "@/lib/domain/geo";

const LONDON = { latitude: 51.5074, longitude: -0.1278 };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };

test("London is 344 km from Paris", () => {
  expect(Math.round(calculateDistanceMeters(LONDON, PARIS) / 1000)).toBe(344);
});

test("a pin at latitude and longitude 0 counts as set", () => {
  expect(getPinCoordinates({ lat: 0, lng: 0 })).toEqual({ latitude: 0, longitude: 0 });
});

test("the enclosing region is centered on the points, with a margin", () => {
  const region = getEnclosingRegion([{ latitude: 10, longitude: 20 }, null, { latitude: 12, longitude: 24 }]);

  expect(region).toEqual({ latitude: 11, longitude: 22, latitudeDelta: 3, longitudeDelta: 6 });
});

test("a single point gets a region with an area", () => {
  expect(getEnclosingRegion([LONDON]).latitudeDelta).toBeGreaterThan(0);
});

test("no points give no region", () => {
  expect(getEnclosingRegion([null])).toBeNull();
});
