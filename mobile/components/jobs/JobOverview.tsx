import { router } from "expo-router";

import { AddressRow } from "@/components/customers/AddressRow";
import { startCall } from "@/components/customers/contactLinks";
import { describeRecurrence } from "@/components/jobForm/describeRecurrence";
import { ArrivalTimeRow } from "@/components/jobs/ArrivalTimeRow";
import { useJobTimes } from "@/components/jobs/useJobTimes";
import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { JobDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

export function JobOverview({ job }: { job: JobDetail }) {
  const { formatDate, formatDateTime } = useFormatters();
  const times = useJobTimes(job);
  const { customer, address, assignee, recurrence, preferredDate, status, completedAt } = job;
  const { phone } = customer;
  const canTextArrival = phone !== null && (status === "scheduled" || status === "en_route");

  return (
    <RowGroup>
      <ActionRow
        title={customer.name}
        titleVariant="heading"
        subtitle={
          times
            ? `${times.day}, ${times.timeRange}`
            : preferredDate && t("jobs.prefersDate", { date: formatDate(preferredDate) })
        }
        action={
          phone ? (
            <IconButton
              icon="call-outline"
              label={t("customers.call")}
              variant="tinted"
              onPress={() => startCall(phone)}
            />
          ) : null
        }
        onPress={() => router.push(`/customers/${customer.id}`)}
      >
        {completedAt && <Text variant="secondary">{t("jobs.completedAt", { time: formatDateTime(completedAt) })}</Text>}
        <Text variant="secondary">
          {joinDetails(
            assignee ? t("jobs.assignedTo", { name: assignee.name }) : t("jobs.unassigned"),
            job.bookedOnline && t("jobs.bookedOnline"),
          )}
        </Text>
        {recurrence && <Text variant="secondary">{describeRecurrence(recurrence)}</Text>}
      </ActionRow>
      {address ? (
        <AddressRow address={address} />
      ) : (
        <ListRow title={t("jobs.noAddress")} titleVariant="body" titleColor="secondaryText" />
      )}
      {canTextArrival && <ArrivalTimeRow jobId={job.id} />}
    </RowGroup>
  );
}
