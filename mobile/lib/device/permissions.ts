export type DevicePermission = "camera" | "location" | "notifications";

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The ${permission} permission is denied.`);
  }
}
