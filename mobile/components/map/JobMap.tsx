import { useState } from "react";

import { MapJobRow } from "@/components/map/MapJobRow";
import { MapPanel } from "@/components/map/MapPanel";
import { buildStopMarkers, buildStops } from "@/components/map/stops";
import { useCurrentPosition } from "@/components/map/useCurrentPosition";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { toLoadedQuery } from "@/components/ui/QueryBoundary";
import { QueryList } from "@/components/ui/QueryList";
import type { JobSummary } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { getEnclosingRegion, getPinCoordinates } from "@/lib/domain/geo";
import { t } from "@/lib/i18n";

/** Fills its parent with the map and, under it, the list of one day's `jobs`. */
export function JobMap({ jobs }: { jobs: JobSummary[] }) {
  const { position, requestPosition } = useCurrentPosition();
  const [selectedAddressId, setSelectedAddressId] = useState<string>();
  const clearSelection = () => setSelectedAddressId(undefined);
  const isMapAvailable = getDevice().map.isAvailable();

  const stops = buildStops(jobs);
  const selectedStops = stops.filter((stop) => stop.address?.id === selectedAddressId);
  const unpinnedJobs = jobs.filter((job) => !getPinCoordinates(job.address));
  const listedJobs = selectedStops.length > 0 ? selectedStops : [...stops, ...unpinnedJobs];
  const region = getEnclosingRegion([position, ...stops.map((stop) => stop.coordinates)]);

  function renderNotice() {
    if (!isMapAvailable) return <Banner tone="neutral" icon="map-outline" message={t("map.unavailable")} />;
    if (jobs.length > 0 && stops.length === 0)
      return <Banner tone="info" icon="map-outline" message={t("map.noPins")} />;
    if (selectedStops.length === 0) return null;
    const action = { label: t("map.showAll"), onPress: clearSelection };
    return <Banner tone="accent" icon="location-outline" message={t("map.selectedPin")} action={action} />;
  }

  return (
    <Column fill>
      {isMapAvailable && region && (
        <MapPanel
          region={region}
          markers={buildStopMarkers(stops, selectedAddressId, setSelectedAddressId)}
          position={position}
          control={
            <IconButton
              icon="locate-outline"
              label={t("map.showPosition")}
              variant="tinted"
              onPress={requestPosition}
            />
          }
          onPress={clearSelection}
        />
      )}
      <Column fill>
        <QueryList
          query={toLoadedQuery(listedJobs)}
          header={renderNotice()}
          getSectionTitle={(job) => t(getPinCoordinates(job.address) ? "map.pinnedSection" : "map.unpinnedSection")}
          renderRow={(job) => <MapJobRow job={job} position={position} />}
          emptyState={
            <EmptyState icon="map-outline" tone="neutral" title={t("map.emptyTitle")} message={t("map.emptyMessage")} />
          }
        />
      </Column>
    </Column>
  );
}
