import { useController } from "react-hook-form";
import * as z from "zod/mini";

import type { DocumentControl, DocumentKind } from "@/components/documents/documentForm";
import { DateTimePrompt } from "@/components/forms/DateTimePrompt";
import { EditableValueRow } from "@/components/forms/EditableValueRow";
import { ValueRow } from "@/components/ui/ListRow";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function DocumentDateRow({ control, kind }: { control: DocumentControl; kind: DocumentKind }) {
  const { field } = useController({ control, name: "date" });
  const { formatDate } = useFormatters();
  const prompt = useDisclosure();
  const title = t(`documents.${kind}.date`);
  return (
    <>
      <ValueRow title={title} value={formatDate(field.value)} onPress={prompt.open} />
      {prompt.isOpen && (
        <DateTimePrompt title={title} mode="date" value={field.value} onPick={field.onChange} onClose={prompt.close} />
      )}
    </>
  );
}

export function DocumentTextRow({ control, name }: { control: DocumentControl; name: "title" | "notes" }) {
  const { field } = useController({ control, name });
  return (
    <EditableValueRow
      title={t(`documents.${name}`)}
      label={t(`documents.${name}`)}
      hint={t(`documents.${name}Hint`)}
      kind={name === "notes" ? "multiline" : "text"}
      valueText={field.value}
      initialText={field.value}
      schema={z.string().check(z.trim())}
      onSubmit={field.onChange}
    />
  );
}
