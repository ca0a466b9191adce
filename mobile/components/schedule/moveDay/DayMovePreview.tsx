import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { PlannedMove } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useMembersQuery } from "@/lib/queries/members";

export function DayMovePreview({ moves, notifiesCustomers }: { moves: PlannedMove[]; notifiesCustomers: boolean }) {
  const { formatTime } = useFormatters();
  const members = useMembersQuery().data ?? [];

  if (moves.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        tone="neutral"
        title={t("schedule.moveDay.emptyTitle")}
        message={t("schedule.moveDay.emptyMessage")}
      />
    );
  }
  return (
    <Section title={t("schedule.moveDay.preview")}>
      <RowGroup>
        {moves.map(({ job, newStart, overlappingJobs, customerOptedOut }) => (
          <ListRow
            key={job.id}
            title={job.customer.name}
            subtitle={joinDetails(job.title, members.find(({ id }) => id === job.assigneeId)?.name)}
            trailing={<Text variant="rowAmount">{formatTime(newStart)}</Text>}
          >
            {overlappingJobs.map(({ id, customer }) => (
              <Text key={id} variant="label" color="danger">
                {t("schedule.moveDay.overlaps", { name: customer.name })}
              </Text>
            ))}
            {notifiesCustomers && customerOptedOut && (
              <Text variant="label" color="warning">
                {t("schedule.moveDay.optedOut")}
              </Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
      <Text variant="secondary">{t("schedule.moveDay.previewHint")}</Text>
    </Section>
  );
}
