import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { StopMarker } from "@/components/map/markers";
import type { Stop } from "@/components/map/stops";
import { ActionRow } from "@/components/ui/ActionRow";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { JobBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { JobSummary } from "@/lib/api/schema.generated";
import { calculateDistanceMeters, type Coordinates } from "@/lib/domain/geo";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { formatDecimal, getPhoneLocale } from "@/lib/i18n/locale";
import { useMembersQuery } from "@/lib/queries/members";
import { spacing } from "@/lib/theme/metrics";

const METERS_PER_UNIT = { miles: 1609.344, kilometers: 1000 };
const COUNTRIES_USING_MILES = ["US", "GB"];

function formatDistance(from: Coordinates, to: Coordinates): string {
  const unit = COUNTRIES_USING_MILES.includes(getPhoneLocale().country) ? "miles" : "kilometers";
  const distance = calculateDistanceMeters(from, to) / METERS_PER_UNIT[unit];
  return t(`map.${unit}`, { distance: formatDecimal(distance.toFixed(distance < 10 ? 1 : 0)) });
}

export function MapJobRow({ job, position }: { job: Stop | JobSummary; position: Coordinates | null }) {
  const { formatTime } = useFormatters();
  const { data: members = [] } = useMembersQuery();
  const assigneeName = members.length > 1 && members.find(({ id }) => id === job.assigneeId)?.name;
  const isStop = "coordinates" in job;
  const distance = isStop && position && formatDistance(position, job.coordinates);
  const pinButton = (
    <IconButton
      icon="location-outline"
      label={t("map.pin.set")}
      variant="tinted"
      onPress={() => router.push(`/jobs/${job.id}/pin`)}
    />
  );
  return (
    <ActionRow
      title={job.customer.name}
      subtitle={job.address?.line ?? t("jobs.noAddress")}
      leading={isStop && <StopMarker text={String(job.number)} status={job.status} />}
      action={!isStop && job.address && pinButton}
      onPress={() => router.push(`/jobs/${job.id}`)}
    >
      <Row gap="sm" wrap style={styles.status}>
        <JobBadge job={job} />
        <Text variant="label">{joinDetails(job.start && formatTime(job.start), assigneeName, distance)}</Text>
      </Row>
    </ActionRow>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.xs } });
