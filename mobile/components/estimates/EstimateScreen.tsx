import { router } from "expo-router";

import { DocumentActions } from "@/components/documents/DocumentActions";
import { SendSheet } from "@/components/documents/SendSheet";
import { EstimateContent } from "@/components/estimates/EstimateContent";
import { Button } from "@/components/ui/Button";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useDeleteEstimate, useEstimateQuery, useSendEstimate } from "@/lib/queries/estimates";

function openEditor({ id }: EstimateDetail): void {
  router.push(`/estimates/${id}/edit`);
}

function EstimateHeaderActions({ estimate }: { estimate: EstimateDetail }) {
  const deleteEstimate = useDeleteEstimate();
  const canRevise = estimate.status === "approved" && estimate.latestRevisionId === estimate.id;
  return (
    <DocumentActions
      kind="estimates"
      document={estimate}
      onDelete={estimate.sentAt ? undefined : deleteEstimate}
      menuItems={[
        canRevise && {
          label: t("billing.estimate.revise"),
          description: t("billing.estimate.reviseHint"),
          icon: "create-outline",
          onPress: () => openEditor(estimate),
        },
      ]}
    />
  );
}

function EstimateFooter({ estimate }: { estimate: EstimateDetail }) {
  const { id, status, jobId, customer, lineItems } = estimate;
  const sendEstimate = useSendEstimate();
  const sendSheet = useDisclosure();

  if (status === "approved") {
    return jobId ? (
      <ActionBar>
        <Button fill label={t("documents.openJob")} variant="primary" onPress={() => router.push(`/jobs/${jobId}`)} />
      </ActionBar>
    ) : null;
  }
  return (
    <ActionBar>
      <Button
        fill
        label={t("common.edit")}
        variant={status === "expired" || lineItems.length === 0 ? "primary" : "secondary"}
        onPress={() => openEditor(estimate)}
      />
      {status !== "expired" && (
        <Button
          fill
          label={t(status === "draft" ? "documents.send" : "documents.sendAgain")}
          icon="paper-plane-outline"
          variant={lineItems.length > 0 ? "primary" : "secondary"}
          needsConnection
          onPress={sendSheet.open}
        />
      )}
      {sendSheet.isOpen && (
        <SendSheet
          kind="estimates"
          customer={customer}
          onSend={(send) => sendEstimate({ id, ...send })}
          onClose={sendSheet.close}
        />
      )}
    </ActionBar>
  );
}

export function EstimateScreen({ estimateId }: { estimateId: string }) {
  const estimateQuery = useEstimateQuery(estimateId);
  return (
    <QueryScreen title={t("documents.estimates.name")} query={estimateQuery}>
      {(estimate) => (
        <Screen
          title={t("documents.estimates.numbered", { number: estimate.number })}
          actions={<EstimateHeaderActions estimate={estimate} />}
          footer={<EstimateFooter estimate={estimate} />}
        >
          <ScrollContent query={estimateQuery}>
            <EstimateContent estimate={estimate} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
