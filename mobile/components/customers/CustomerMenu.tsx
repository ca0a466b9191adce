import { router } from "expo-router";

import { useCloseScreen } from "@/components/navigation/useCloseScreen";
import { OverflowMenu } from "@/components/ui/Menu";
import type { CustomerSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useDeleteCustomer } from "@/lib/queries/customers";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

export function CustomerMenu({ customer: { id, name } }: { customer: CustomerSummary }) {
  const canManage = useHasPermission("manage_customers");
  const canBill = useHasPermission("manage_billing");
  const deleteCustomer = useDeleteCustomer();
  const closeScreen = useCloseScreen();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("customers.delete.title", { name }),
      message: t("customers.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCustomer(id);
    closeScreen();
    showToast(t("customers.delete.done"));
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
        canManage && {
          label: t("customers.delete.action"),
          icon: "trash-outline",
          isDestructive: true,
          needsConnection: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
