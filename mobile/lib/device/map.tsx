export type MapAdapter = object;

export const nativeMap: MapAdapter = {};
