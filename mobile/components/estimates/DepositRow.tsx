import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { type Deposit, type DocumentControl, NO_DEPOSIT } from "@/components/documents/documentForm";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldErrorText } from "@/components/forms/FieldFrame";
import { FormSheet } from "@/components/forms/FormSheet";
import { createAmountSchema, percentage, toAmountText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { calculateLiveTotals } from "@/components/lineItems/pricing";
import { Button } from "@/components/ui/Button";
import { ValueRow } from "@/components/ui/ListRow";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDecimal } from "@/lib/i18n/locale";
import { useAccount } from "@/lib/queries/account";

const UNITS = ["percentage", "amount"] as const;

function createDepositSchema(totalMinor: number, currencyExponent: number) {
  const amount = createAmountSchema(currencyExponent, "0").check(z.lte(totalMinor, t("errors.deposit_too_large")));
  return z.discriminatedUnion("unit", [
    z.object({ unit: z.literal("percentage"), value: percentage }),
    z.object({ unit: z.literal("amount"), value: amount }),
  ]);
}

function toDeposit({ unit, value }: z.output<ReturnType<typeof createDepositSchema>>): Deposit {
  if (Number(value) === 0) return NO_DEPOSIT;
  return unit === "amount" ? { depositMinor: value, depositPct: null } : { depositMinor: null, depositPct: value };
}

interface DepositSheetProps {
  deposit: Deposit;
  totalMinor: number;
  onChange: (deposit: Deposit) => void;
  onClose: () => void;
}

function DepositSheet({ deposit: { depositMinor, depositPct }, totalMinor, onChange, onClose }: DepositSheetProps) {
  const { currencyExponent } = useAccount().business;
  const form = useForm({
    resolver: zodResolver(createDepositSchema(totalMinor, currencyExponent)),
    defaultValues: depositMinor
      ? { unit: "amount" as const, value: toAmountText(depositMinor, currencyExponent) }
      : { unit: "percentage" as const, value: depositPct ? formatDecimal(depositPct) : "" },
  });
  const unit = useWatch({ control: form.control, name: "unit" });

  function removeDeposit() {
    onChange(NO_DEPOSIT);
    onClose();
  }

  return (
    <FormSheet
      title={t("billing.deposit.name")}
      form={form}
      secondaryButton={
        depositMinor || depositPct ? (
          <Button fill label={t("common.remove")} icon="trash-outline" onPress={removeDeposit} />
        ) : null
      }
      onSubmit={(values) => onChange(toDeposit(values))}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="unit"
        label={t("billing.deposit.unit")}
        layout="segmented"
        choices={UNITS.map((value) => ({ value, label: t(`billing.deposit.units.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="value"
        kind="decimal"
        label={t(`billing.deposit.fields.${unit}`)}
        hint={t("billing.deposit.hint")}
        inputProps={{ autoFocus: true }}
      />
    </FormSheet>
  );
}

/** The estimate editor's deposit: a fixed amount, or a percentage of the signed total. */
export function DepositRow({ control }: { control: DocumentControl }) {
  const { formatMoney } = useFormatters();
  const { field } = useController({ control, name: "deposit" });
  const { totalMinor } = calculateLiveTotals(useWatch({ control, name: "pricing" }));
  const sheet = useDisclosure();
  const { depositMinor, depositPct } = field.value;
  const percentageText = depositPct ? `${formatDecimal(depositPct)}%` : "";
  return (
    <>
      <ValueRow
        title={t("billing.deposit.name")}
        value={depositMinor ? formatMoney(depositMinor) : percentageText}
        onPress={sheet.open}
      >
        {(depositMinor ?? 0) > totalMinor && <FieldErrorText message={t("errors.deposit_too_large")} />}
      </ValueRow>
      {sheet.isOpen && (
        <DepositSheet deposit={field.value} totalMinor={totalMinor} onChange={field.onChange} onClose={sheet.close} />
      )}
    </>
  );
}
