import { NoteConflictCard } from "@/components/sync/NoteConflictCard";
import { RefusedWriteCard } from "@/components/sync/RefusedWriteCard";
import { Section } from "@/components/ui/Section";
import type { JobDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useWriteQueue } from "@/lib/offline/writeQueue";

/** The refused writes of the job with `jobId`, or of every job. Renders nothing if there are none. */
export function RefusedWrites({ jobId }: { jobId?: string }) {
  const writes = useWriteQueue().refusedWrites.filter(({ job }) => !jobId || job.id === jobId);
  if (writes.length === 0) return null;
  return (
    <Section title={t("sync.refused")}>
      {writes.map((write) => (
        <RefusedWriteCard key={write.id} write={write} />
      ))}
    </Section>
  );
}

export function JobSyncNotices({ job }: { job: JobDetail }) {
  return (
    <>
      {job.noteConflicts.map((conflict) => (
        <NoteConflictCard key={conflict.id} job={job} conflict={conflict} />
      ))}
      <RefusedWrites jobId={job.id} />
    </>
  );
}
