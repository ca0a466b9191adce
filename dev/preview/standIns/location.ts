import type { LocationAdapter } from "@/lib/device/location";
import { PermissionDeniedError } from "@/lib/device/permissions";
import type { Coordinates } from "@/lib/domain/geo";

function readPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      () => resolve(null),
    ),
  );
}

export const browserLocation: LocationAdapter = {
  // A browser prompts only when a position is read.
  async requestPermission() {
    if (!(await readPosition())) throw new PermissionDeniedError("location");
  },
  async findPosition() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "granted" ? readPosition() : null;
  },
};
