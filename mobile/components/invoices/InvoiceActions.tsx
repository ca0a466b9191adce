import { router } from "expo-router";

import { DocumentActions } from "@/components/documents/DocumentActions";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useDeleteInvoice, useDuplicateInvoice, useVoidInvoice } from "@/lib/queries/invoices";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

export function InvoiceActions({ invoice, onSend }: { invoice: InvoiceDetail; onSend: () => void }) {
  const { id, number, status, jobId, payments } = invoice;
  const canManage = useHasPermission("manage_billing");
  const voidInvoice = useVoidInvoice();
  const duplicateInvoice = useDuplicateInvoice();
  const deleteInvoice = useDeleteInvoice();
  const isDeletable = status === "draft" && payments.length === 0;

  async function confirmVoid() {
    const isConfirmed = await requestConfirmation({
      title: t("billing.invoice.void.title", { number }),
      message: t("billing.invoice.void.message"),
      confirmLabel: t("billing.invoice.void.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await voidInvoice(id);
    showToast(t("billing.invoice.void.done"));
  }

  async function openDuplicate() {
    router.push(`/invoices/${(await duplicateInvoice(id)).id}`);
  }

  return (
    <DocumentActions
      kind="invoices"
      document={invoice}
      onDelete={canManage && isDeletable ? deleteInvoice : undefined}
      menuItems={[
        status !== "paid" &&
          status !== "void" && {
            label: t("common.edit"),
            icon: "create-outline",
            onPress: () => router.push(`/invoices/${id}/edit`),
          },
        status !== "draft" &&
          status !== "void" && {
            label: t("documents.sendAgain"),
            icon: "paper-plane-outline",
            needsConnection: true,
            onPress: onSend,
          },
        jobId !== null && {
          label: t("documents.openJob"),
          icon: "construct-outline",
          onPress: () => router.push(`/jobs/${jobId}`),
        },
        canManage && {
          label: t("billing.invoice.duplicate"),
          icon: "copy-outline",
          needsConnection: true,
          onPress: openDuplicate,
        },
        canManage &&
          !isDeletable &&
          status !== "void" && {
            label: t("billing.invoice.void.action"),
            icon: "ban-outline",
            isDestructive: true,
            needsConnection: true,
            onPress: confirmVoid,
          },
      ]}
    />
  );
}
