import { useController } from "react-hook-form";

import { FieldFrame, PickerButton } from "@/components/forms/FieldFrame";
import { OptionSheet } from "@/components/forms/OptionSheet";
import type { JobControl } from "@/components/jobForm/jobForm";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useCustomerQuery } from "@/lib/queries/customers";

interface JobAddressFieldProps {
  control: JobControl;
  job: JobSummary;
}

/** Renders nothing unless the customer has an address other than the job's. */
export function JobAddressField({ control, job }: JobAddressFieldProps) {
  const { field } = useController({ control, name: "selection" });
  const addresses = useCustomerQuery(job.customerId).data?.addresses ?? [];
  const sheet = useDisclosure();
  const label = t("jobForm.fields.address");
  if (addresses.every(({ id }) => id === job.address?.id)) return null;

  function selectAddress(addressId: string) {
    field.onChange({ customer: job.customer, address: addresses.find(({ id }) => id === addressId) });
  }

  return (
    <FieldFrame label={label}>
      <PickerButton label={label} valueText={field.value?.address?.line} icon="chevron-down" onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={addresses.map(({ id, line }) => ({ value: id, label: line }))}
          value={field.value?.address?.id}
          onSelect={selectAddress}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
