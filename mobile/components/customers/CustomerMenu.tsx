import { router } from "expo-router";

import { useCloseScreen } from "@/components/navigation/useCloseScreen";
import { OverflowMenu } from "@/components/ui/Menu";
import type { CustomerDetail, CustomerSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useDeleteCustomer, useEraseCustomer } from "@/lib/queries/customers";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

export function CustomerMenu({ customer }: { customer: CustomerDetail | CustomerSummary }) {
  const { id, name } = customer;
  const canManage = useHasPermission("manage_customers");
  const canBill = useHasPermission("manage_billing");
  const canErase = useHasPermission("manage_settings");
  const deleteCustomer = useDeleteCustomer();
  const eraseCustomer = useEraseCustomer();
  const closeScreen = useCloseScreen();

  async function confirmRemoval(kind: "delete" | "erase") {
    if ("openInvoiceCount" in customer && customer.openInvoiceCount > 0) {
      return showToast(t("errors.customer_has_open_invoices"), { isError: true });
    }
    const isConfirmed = await requestConfirmation({
      title: t(`customers.${kind}.title`, { name }),
      message: t(`customers.${kind}.message`),
      confirmLabel: t(`customers.${kind}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (kind === "erase" ? eraseCustomer(id) : deleteCustomer(id));
    closeScreen();
    showToast(t(`customers.${kind}.done`));
  }

  return (
    <OverflowMenu
      title={name}
      items={[
        canManage && {
          label: t("customers.edit"),
          icon: "create-outline",
          onPress: () => router.push(`/customers/${id}/edit`),
        },
        canBill && {
          label: t("customers.newInvoice"),
          icon: "receipt-outline",
          onPress: () => router.push(`/invoices/new?customerId=${id}`),
        },
        {
          label: t("customers.messages"),
          icon: "chatbubbles-outline",
          onPress: () => router.push(`/messages?customerId=${id}`),
        },
        canManage && {
          label: t("customers.delete.action"),
          icon: "trash-outline",
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmRemoval("delete"),
        },
        canErase && {
          label: t("customers.erase.action"),
          description: t("customers.erase.hint"),
          icon: "eye-off-outline",
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmRemoval("erase"),
        },
      ]}
    />
  );
}
