import { SignatureCard } from "@/components/signatures/SignatureCard";
import { PendingLabel } from "@/components/sync/PendingLabel";
import { Section } from "@/components/ui/Section";
import type { JobDetail, SignatureDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useIsPendingAttachment } from "@/lib/queries/jobWrites";

function JobSignature({ jobId, signature }: { jobId: string; signature: SignatureDetail }) {
  const isPending = useIsPendingAttachment(signature.clientId);
  return (
    <SignatureCard signature={signature}>{isPending && <PendingLabel jobId={jobId} kind="signature" />}</SignatureCard>
  );
}

export function JobSignatures({ job }: { job: JobDetail }) {
  if (job.signatures.length === 0) return null;
  return (
    <Section title={t("jobs.signatures.title")}>
      {job.signatures.map((signature) => (
        <JobSignature key={signature.id} jobId={job.id} signature={signature} />
      ))}
    </Section>
  );
}
