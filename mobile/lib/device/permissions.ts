export type DevicePermission = "camera" | "photos" | "location" | "notifications";

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The ${permission} permission is denied.`);
  }
}
