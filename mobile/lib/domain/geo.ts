export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The area that a map shows: its center, and its height and width in degrees. */
export interface Region extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
// About 900 m, so that a single point is shown with its streets.
const MIN_REGION_DEGREES = 0.008;
const REGION_PADDING_FACTOR = 1.5;

export function getPinCoordinates(address: { lat: number | null; lng: number | null } | null): Coordinates | null {
  if (!address || address.lat === null || address.lng === null) return null;
  return { latitude: address.lat, longitude: address.lng };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

function getPaddedSpan(values: number[]): [center: number, delta: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * REGION_PADDING_FACTOR, MIN_REGION_DEGREES)];
}

/** The region that shows every non-null entry of `points` with a margin, or null if there is none. */
export function getEnclosingRegion(points: (Coordinates | null)[]): Region | null {
  const knownPoints = points.filter((point) => point !== null);
  if (knownPoints.length === 0) return null;
  const [latitude, latitudeDelta] = getPaddedSpan(knownPoints.map((point) => point.latitude));
  const [longitude, longitudeDelta] = getPaddedSpan(knownPoints.map((point) => point.longitude));
  // MapKit throws on a span larger than the globe.
  return {
    latitude,
    longitude,
    latitudeDelta: Math.min(latitudeDelta, 180),
    longitudeDelta: Math.min(longitudeDelta, 360),
  };
}
