import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import {
  type DocumentKind,
  documentSchema,
  type DocumentValues,
  type SavedDocument,
  type ValidDocumentValues,
} from "@/components/documents/documentForm";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { hasErrorCode } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import type { DocumentSave } from "@/lib/queries/documents";
import { requestConfirmation } from "@/lib/store/confirmation";

export interface DocumentEditorOptions {
  kind: DocumentKind;
  document?: SavedDocument;
  initialValues: DocumentValues;
  onSave: (save: DocumentSave<ValidDocumentValues>) => Promise<SavedDocument>;
}

function confirmOverwrite(): Promise<boolean> {
  return requestConfirmation({
    title: t("documents.conflict.title"),
    message: t("documents.conflict.message"),
    confirmLabel: t("documents.conflict.confirm"),
  });
}

export function useDocumentEditor({ kind, document, initialValues, onSave }: DocumentEditorOptions) {
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: initialValues, mode: "onChange" });
  const { isDirty } = useFormState({ control: form.control });
  // Holds the version that the form's values started from, so a refetch of `document` must not replace it.
  const [saved, setSaved] = useState(document);
  const [finishedId, setFinishedId] = useState<string>();
  const openedId = document?.id;
  useDiscardGuard(isDirty && !finishedId);

  // Navigation waits for the render in which the discard guard is off.
  useEffect(() => {
    if (!finishedId) return;
    if (finishedId === openedId) navigateBack();
    else router.replace(`/${kind}/${finishedId}`);
  }, [finishedId, openedId, kind]);

  /** Saves the form's valid values, unless the server already has them. */
  async function saveDocument(): Promise<SavedDocument> {
    if (saved && !isDirty) return saved;
    const input = documentSchema.parse(form.getValues());
    const result = await onSave({ saved, input }).catch(async (error: unknown) => {
      if (!saved || !hasErrorCode(error, "stale_version") || !(await confirmOverwrite())) throw error;
      return onSave({ saved: { id: saved.id, version: Number(error.details.currentVersion) }, input });
    });
    setSaved(result);
    form.reset(input);
    return result;
  }

  return { form, saved, saveDocument, finishEditing: setFinishedId };
}
