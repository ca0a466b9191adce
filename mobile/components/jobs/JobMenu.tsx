import { router } from "expo-router";

import { useJobPlanningItems } from "@/components/jobForm/useJobPlanningItems";
import { useInvoiceCreation } from "@/components/jobs/useInvoiceCreation";
import { type MenuItem, OverflowMenu } from "@/components/ui/Menu";
import type { JobDetail } from "@/lib/api/schema.generated";
import { getPinCoordinates } from "@/lib/domain/geo";
import { canInvoiceJob, canSetNoCharge } from "@/lib/domain/jobBilling";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useSetNoCharge } from "@/lib/queries/unbilledWork";

export function JobMenu({ job }: { job: JobDetail }) {
  const { id, customerId, address, noCharge } = job;
  const planningItems = useJobPlanningItems(job);
  const canManageBilling = useHasPermission("manage_billing");
  const createInvoice = useInvoiceCreation(id);
  const setNoCharge = useSetNoCharge();

  const items: (MenuItem | false)[] = [
    ...planningItems,
    {
      label: t("jobs.signatures.capture"),
      icon: "create-outline",
      onPress: () => router.push(`/jobs/${id}/signature`),
    },
    canInvoiceJob(job) && {
      label: t("jobs.createInvoice"),
      icon: "receipt-outline",
      needsConnection: true,
      onPress: createInvoice,
    },
    {
      label: t("customers.newEstimate"),
      icon: "document-text-outline",
      onPress: () => router.push({ pathname: "/estimates/new", params: { customerId, addressId: address?.id } }),
    },
    address !== null && {
      label: t(getPinCoordinates(address) ? "map.pin.move" : "map.pin.set"),
      icon: "location-outline",
      needsConnection: true,
      onPress: () => router.push(`/jobs/${id}/pin`),
    },
    canManageBilling &&
      canSetNoCharge(job) && {
        label: t(noCharge ? "jobs.billing.undoNoCharge" : "jobs.billing.markNoCharge"),
        icon: "gift-outline",
        needsConnection: true,
        onPress: () => setNoCharge({ jobId: id, noCharge: !noCharge }),
      },
  ];
  return <OverflowMenu title={job.title} items={items} />;
}
