import * as Location from "expo-location";

import { PermissionDeniedError } from "@/lib/device/permissions";
import type { Coordinates } from "@/lib/domain/geo";

export interface LocationAdapter {
  /** Rejects with `PermissionDeniedError` unless the user allows location. */
  requestPermission(): Promise<void>;
  /** Never prompts. Resolves with null without the permission or a fix. */
  findPosition(): Promise<Coordinates | null>;
}

const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export const nativeLocation: LocationAdapter = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new PermissionDeniedError("location");
  },
  async findPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;
    // getCurrentPositionAsync rejects when location services are off or get no fix.
    const position = await Location.getCurrentPositionAsync(POSITION_OPTIONS).catch(() => null);
    return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
  },
};
