import { router } from "expo-router";

import { DocumentActions } from "@/components/documents/DocumentActions";
import type { InvoiceControlsProps } from "@/components/invoices/InvoiceSheet";
import { useVoidMenuItem } from "@/components/invoices/useVoidMenuItem";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useCanTakeCards } from "@/lib/queries/cardPayments";
import { useDeleteInvoice, useDuplicateInvoice, useIssueInvoice } from "@/lib/queries/invoices";
import { showToast } from "@/lib/store/toast";

export function InvoiceActions({ invoice, onOpenSheet }: InvoiceControlsProps) {
  const { id, status, balanceMinor, followsJob, pendingAttempt } = invoice;
  const canManage = useHasPermission("manage_billing");
  const canTakeCards = useCanTakeCards();
  const issueInvoice = useIssueInvoice();
  const duplicateInvoice = useDuplicateInvoice();
  const deleteInvoice = useDeleteInvoice();
  const voidItem = useVoidMenuItem(invoice);
  const isDraft = status === "draft";
  const isDeletable = isDraft && !followsJob;
  const isPayable = balanceMinor > 0 && !pendingAttempt;

  async function showQrCode() {
    // A draft has no public page.
    if (isDraft) await issueInvoice(id);
    onOpenSheet("qrCode");
  }

  async function openDuplicate() {
    router.push(`/invoices/${(await duplicateInvoice(id)).id}`);
    showToast(t("documents.duplicated"));
  }

  return (
    <DocumentActions
      kind="invoices"
      document={invoice}
      onDelete={canManage && isDeletable ? deleteInvoice : undefined}
      menuItems={[
        isDraft &&
          isPayable &&
          canTakeCards && {
            label: t("payments.card.take"),
            icon: "card-outline",
            needsConnection: true,
            onPress: () => onOpenSheet("card"),
          },
        isPayable && {
          label: t("payments.qrCode.show"),
          description: t(isDraft ? "payments.qrCode.draftHint" : "payments.qrCode.hint"),
          icon: "qr-code-outline",
          needsConnection: true,
          onPress: showQrCode,
        },
        isDraft && {
          label: t("billing.invoice.markSent"),
          description: t("billing.invoice.markSentHint"),
          icon: "checkmark-outline",
          needsConnection: true,
          onPress: () => issueInvoice(id),
        },
        !isDraft &&
          status !== "void" && {
            label: t("documents.invoices.send"),
            icon: "paper-plane-outline",
            needsConnection: true,
            onPress: () => onOpenSheet("send"),
          },
        canManage && {
          label: t("documents.duplicate"),
          icon: "copy-outline",
          needsConnection: true,
          onPress: openDuplicate,
        },
        !isDeletable && voidItem,
      ]}
    />
  );
}
