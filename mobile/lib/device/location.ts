export type LocationAdapter = object;

export const nativeLocation: LocationAdapter = {};
