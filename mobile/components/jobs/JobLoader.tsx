import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryScreen } from "@/components/ui/QueryBoundary";
import type { JobDetail } from "@/lib/api/schema.generated";
import { useJobQuery } from "@/lib/queries/jobs";

/** Loads the job that the route's `jobId` names, for a screen under /jobs/[jobId]. */
export function JobLoader({ title, children }: { title: string; children: (job: JobDetail) => ReactNode }) {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <QueryScreen title={title} query={useJobQuery(jobId)}>
      {children}
    </QueryScreen>
  );
}
