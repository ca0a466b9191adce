import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { createAmountSchema, requiredText, toAmountText } from "@/components/forms/schemas";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import type { CatalogItemInput } from "@/lib/api/schema.generated";
import type { Action } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";

interface CatalogItemSheetProps {
  item?: CatalogItemInput;
  currencyExponent: number;
  onSubmit: (item: CatalogItemInput) => unknown;
  onDelete: Action;
  onClose: () => void;
}

export function CatalogItemSheet({ item, currencyExponent, onSubmit, onDelete, onClose }: CatalogItemSheetProps) {
  const form = useForm({
    resolver: zodResolver(
      z.object({ name: requiredText, unitPriceMinor: createAmountSchema(currencyExponent), taxable: z.boolean() }),
    ),
    defaultValues: {
      name: item?.name ?? "",
      unitPriceMinor: item ? toAmountText(item.unitPriceMinor, currencyExponent) : "",
      taxable: item?.taxable ?? true,
    },
  });
  return (
    <FormSheet
      title={t(item ? "catalog.edit" : "catalog.add")}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      secondaryButton={
        item && <Button fill label={t("common.delete")} icon="trash-outline" needsConnection onPress={onDelete} />
      }
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t("catalog.name")} inputProps={{ autoFocus: !item }} />
      <TextField control={form.control} name="unitPriceMinor" kind="decimal" label={t("catalog.price")} />
      <SwitchField control={form.control} name="taxable" label={t("lineItems.taxable")} />
    </FormSheet>
  );
}
