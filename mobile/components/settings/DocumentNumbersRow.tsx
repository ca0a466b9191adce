import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { Text } from "@/components/ui/Text";
import type { DocumentNumbers } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useDocumentNumbersQuery, useUpdateDocumentNumbers } from "@/lib/queries/business";

const documentNumber = z.pipe(
  z.string().check(z.trim(), z.regex(/^[1-9]\d{0,8}$/, t("settings.numbers.invalid"))),
  z.transform((text: string) => Number(text)),
);
const numbersSchema = z.object({ nextEstimateNumber: documentNumber, nextInvoiceNumber: documentNumber });

function DocumentNumbersSheet({ numbers, onClose }: { numbers: DocumentNumbers; onClose: () => void }) {
  const updateNumbers = useUpdateDocumentNumbers();
  const form = useForm({
    resolver: zodResolver(numbersSchema),
    defaultValues: {
      nextEstimateNumber: String(numbers.nextEstimateNumber),
      nextInvoiceNumber: String(numbers.nextInvoiceNumber),
    },
  });
  const { dirtyFields } = form.formState;

  // An unedited number is left out, because another member may have used it since the sheet opened.
  function saveEditedNumbers({ nextEstimateNumber, nextInvoiceNumber }: DocumentNumbers) {
    return updateNumbers({
      ...(dirtyFields.nextEstimateNumber && { nextEstimateNumber }),
      ...(dirtyFields.nextInvoiceNumber && { nextInvoiceNumber }),
    });
  }

  return (
    <FormSheet
      title={t("settings.numbers.title")}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      onSubmit={saveEditedNumbers}
      onClose={onClose}
    >
      <Text color="secondaryText">{t("settings.numbers.intro")}</Text>
      <TextField
        control={form.control}
        name="nextEstimateNumber"
        kind="integer"
        label={t("settings.numbers.estimate")}
      />
      <TextField control={form.control} name="nextInvoiceNumber" kind="integer" label={t("settings.numbers.invoice")} />
    </FormSheet>
  );
}

export function DocumentNumbersRow() {
  const { data: numbers } = useDocumentNumbersQuery();
  const sheet = useDisclosure();
  return (
    <>
      <SettingsRow
        icon="document-text-outline"
        title={t("settings.numbers.title")}
        subtitle={numbers && t("settings.numbers.summary", numbers)}
        disabled={!numbers}
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && numbers && <DocumentNumbersSheet numbers={numbers} onClose={sheet.close} />}
    </>
  );
}
