import type { MapAdapter } from "@/lib/device/map";

export const browserMap: MapAdapter = {};
