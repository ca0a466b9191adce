import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { createAmountSchema, quantity, requiredText, toAmountText } from "@/components/forms/schemas";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import type { LineValues } from "@/components/lineItems/pricing";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { calculateLineTotal } from "@/lib/domain/totals";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDecimal } from "@/lib/i18n/locale";
import { useAccount } from "@/lib/queries/account";

interface LineItemSheetProps {
  line: Partial<LineValues>;
  canBeOptional?: boolean;
  onSubmit: (values: LineValues) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function LineItemSheet({ line, canBeOptional, onSubmit, onRemove, onClose }: LineItemSheetProps) {
  const { currencyExponent } = useAccount().business;
  const { formatMoney } = useFormatters();
  const amountsSchema = z.object({ qty: quantity, unitPriceMinor: createAmountSchema(currencyExponent) });
  const form = useForm({
    resolver: zodResolver(
      z.extend(amountsSchema, { description: requiredText, taxable: z.boolean(), optional: z.boolean() }),
    ),
    defaultValues: {
      description: line.description ?? "",
      qty: formatDecimal(line.qty ?? "1"),
      unitPriceMinor: line.unitPriceMinor === undefined ? "" : toAmountText(line.unitPriceMinor, currencyExponent),
      taxable: line.taxable ?? true,
      optional: line.optional ?? false,
    },
  });
  const amounts = amountsSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <FormSheet
      title={t(onRemove ? "lineItems.edit" : "lineItems.add")}
      form={form}
      secondaryButton={onRemove && <Button fill label={t("common.remove")} icon="trash-outline" onPress={onRemove} />}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="description"
        label={t("lineItems.description")}
        inputProps={{ multiline: true, autoFocus: !line.description }}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField control={form.control} name="qty" kind="decimal" label={t("lineItems.quantity")} />
        </Column>
        <Column fill>
          <TextField
            control={form.control}
            name="unitPriceMinor"
            kind="decimal"
            label={t("lineItems.unitPrice")}
            inputProps={{ autoFocus: Boolean(line.description) && !onRemove }}
          />
        </Column>
      </Row>
      <SwitchField control={form.control} name="taxable" label={t("lineItems.taxable")} />
      {canBeOptional && (
        <SwitchField
          control={form.control}
          name="optional"
          label={t("lineItems.optional")}
          hint={t("lineItems.optionalHint")}
        />
      )}
      <Row justify="space-between" wrap>
        <Text color="secondaryText">{t("lineItems.lineTotal")}</Text>
        <Text variant="title">{amounts ? formatMoney(calculateLineTotal(amounts)) : "–"}</Text>
      </Row>
    </FormSheet>
  );
}
