import { router } from "expo-router";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { JobBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";

export function JobRow({ job }: { job: JobSummary }) {
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      title={job.customer.name}
      subtitle={job.title}
      trailing={
        <>
          <JobBadge job={job} />
          {job.recurrence?.status === "active" && <Icon name="repeat" size={16} color="secondaryText" />}
        </>
      }
      onPress={() => router.push(`/jobs/${job.id}`)}
    >
      {job.start ? <Text variant="secondary">{formatDateTime(job.start)}</Text> : null}
    </ListRow>
  );
}
