import { type Signature, SignatureScreen } from "@/components/signatures/SignatureScreen";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { JobDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { queueJobSignature } from "@/lib/queries/jobWrites";
import { showToast } from "@/lib/store/toast";

export function JobSignatureScreen({ job }: { job: JobDetail }) {
  const { formatMoney } = useFormatters();
  const isCharged = job.totalMinor > 0 && !job.noCharge;

  async function saveSignature(signature: Signature) {
    await queueJobSignature(job, signature);
    showToast(t("jobs.signatures.saved"));
  }

  return (
    <SignatureScreen
      title={t("jobs.signatures.capture")}
      initialSignerName={job.customer.name}
      summary={
        <RowGroup>
          <ListRow
            title={job.title}
            trailing={isCharged && <Text variant="rowAmount">{formatMoney(job.totalMinor)}</Text>}
          />
        </RowGroup>
      }
      onSave={saveSignature}
    />
  );
}
