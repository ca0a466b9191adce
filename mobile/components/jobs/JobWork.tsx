import { router } from "expo-router";

import { PricedItems } from "@/components/lineItems/PricedItems";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { JobDetail } from "@/lib/api/schema.generated";
import { canRepriceJob } from "@/lib/domain/jobBilling";
import { t } from "@/lib/i18n";

export function JobWork({ job }: { job: JobDetail }) {
  const hasItems = job.lineItems.length > 0;
  const editAction = {
    label: t(hasItems ? "jobs.work.edit" : "jobs.work.add"),
    needsConnection: true,
    onPress: () => router.push(`/jobs/${job.id}/items`),
  };
  return (
    <Section title={t("jobs.work.title")} action={canRepriceJob(job) && editAction}>
      {hasItems ? (
        <PricedItems record={job} />
      ) : (
        <Card>
          <Text color="secondaryText">{t("jobs.work.empty")}</Text>
        </Card>
      )}
      {job.invoice && job.invoice.status !== "paid" && !job.invoice.followsJob && (
        <Text variant="secondary">{t("jobs.work.invoiced")}</Text>
      )}
    </Section>
  );
}
