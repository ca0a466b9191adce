import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { PanelProgress } from "@/components/ui/PanelProgress";
import { toLoadedQuery } from "@/components/ui/QueryBoundary";
import { QueryList } from "@/components/ui/QueryList";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { addListKey, sumBalances } from "@/components/unbilled/plannedInvoices";
import type { InvoiceBatch } from "@/components/unbilled/useInvoiceBatch";
import type { PlannedInvoice } from "@/lib/api/schema.generated";
import type { Action } from "@/lib/hooks/useAction";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { describeError } from "@/lib/i18n/errors";
import { showToast } from "@/lib/store/toast";

function ResultRow({ result }: { result: PlannedInvoice }) {
  const { customer, jobs, invoiceId, number, problem } = result;
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={customer.name}
      subtitle={
        problem ? t(`billing.unbilled.problems.${problem}.result`) : t("documents.invoices.numbered", { number })
      }
      leading={<IconTile icon={problem ? "alert" : "checkmark"} tone={problem ? "warning" : "success"} size={32} />}
      trailing={<Text variant="rowAmount">{formatMoney(sumBalances([result]))}</Text>}
      onPress={() => router.push(invoiceId ? `/invoices/${invoiceId}` : `/jobs/${jobs[0]?.id}`)}
    />
  );
}

/** The progress of a batch, then its result, starting with the invoices that were not sent. */
export function BatchScreen({ batch, onResume }: { batch: InvoiceBatch; onResume: Action }) {
  const { plannedCount, remainingPlans, results, skippedJobCount, error } = batch;
  const { formatMoney } = useFormatters();
  const sentResults = results.filter(({ problem }) => !problem);
  const unsentResults = results.filter(({ problem }) => problem);
  const hasFailed = error !== undefined;
  const isRunning = remainingPlans.length > 0 && !hasFailed;
  const doneCount = plannedCount - remainingPlans.length;
  usePreventRemove(isRunning, () => showToast(t("billing.unbilled.stillSending")));

  const header = (
    <>
      <SummaryPanel
        label={t(isRunning ? "billing.unbilled.sending" : "billing.unbilled.sent")}
        amount={formatMoney(sumBalances(sentResults))}
        detail={t("billing.unbilled.sentCount", { count: sentResults.length })}
      >
        {remainingPlans.length > 0 && (
          <PanelProgress
            value={doneCount}
            total={plannedCount}
            label={t("billing.unbilled.remainingCount", { count: remainingPlans.length })}
          />
        )}
      </SummaryPanel>
      {hasFailed && <Banner tone="danger" message={describeError(error)} />}
      {skippedJobCount > 0 && (
        <Banner tone="info" message={t("billing.unbilled.skipped", { count: skippedJobCount })} />
      )}
    </>
  );
  const footer = (
    <ActionBar>
      {hasFailed ? (
        <Button fill label={t("billing.unbilled.resume")} variant="primary" needsConnection onPress={onResume} />
      ) : (
        <Button fill label={t("common.done")} variant="primary" onPress={navigateBack} />
      )}
    </ActionBar>
  );
  const rows = [...unsentResults, ...sentResults].map(addListKey);

  return (
    <Screen title={t("billing.unbilled.title")} footer={!isRunning && footer}>
      <QueryList
        query={toLoadedQuery(rows)}
        header={header}
        getSectionTitle={({ problem }) => t(problem ? "billing.unbilled.notSent" : "billing.unbilled.sent")}
        renderRow={(result) => <ResultRow result={result} />}
        emptyState={<></>}
      />
    </Screen>
  );
}
