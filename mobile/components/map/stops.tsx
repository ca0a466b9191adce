import { StopMarker } from "@/components/map/markers";
import type { JobSummary } from "@/lib/api/schema.generated";
import type { MapMarker } from "@/lib/device/map";
import { type Coordinates, getPinCoordinates } from "@/lib/domain/geo";
import { t } from "@/lib/i18n";

/** A job whose address has a pin, numbered from 1. */
export interface Stop extends JobSummary {
  number: number;
  coordinates: Coordinates;
}

export function buildStops(jobs: JobSummary[]): Stop[] {
  const stops: Stop[] = [];
  for (const job of jobs) {
    const coordinates = getPinCoordinates(job.address);
    if (coordinates) stops.push({ ...job, coordinates, number: stops.length + 1 });
  }
  return stops;
}

/** One marker per address. It shows the first open stop there, with "+" if the address has several stops. */
export function buildStopMarkers(
  stops: Stop[],
  selectedAddressId: string | undefined,
  onSelect: (addressId: string | undefined) => void,
): MapMarker[] {
  const addressIds = new Set(stops.map((stop) => stop.address?.id));
  return [...addressIds].map((addressId) => {
    const addressStops = stops.filter((stop) => stop.address?.id === addressId);
    const stop = addressStops.find(({ status }) => status !== "completed") ?? addressStops[0]!;
    const text = `${stop.number}${addressStops.length > 1 ? "+" : ""}`;
    const isSelected = addressId === selectedAddressId;
    return {
      key: [addressId, text, stop.status, isSelected].join(),
      coordinates: stop.coordinates,
      label: t("map.markerLabel", { customer: stop.customer.name, status: t(`statuses.job.${stop.status}`) }),
      view: <StopMarker text={text} status={stop.status} isSelected={isSelected} />,
      onPress: () => onSelect(addressId),
    };
  });
}
