import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import {
  type DocumentKind,
  documentSchema,
  type DocumentValues,
  type SavedDocument,
  type ValidDocumentValues,
} from "@/components/documents/documentForm";
import { useDraftPersistence } from "@/components/documents/useDraftPersistence";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { hasErrorCode } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { findDraft } from "@/lib/offline/drafts";
import type { DocumentSave } from "@/lib/queries/documents";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

export interface DocumentEditorOptions {
  kind: DocumentKind;
  document?: SavedDocument;
  initialValues: DocumentValues;
  onSave: (save: DocumentSave<ValidDocumentValues>) => Promise<SavedDocument>;
}

/** The editor starts a lapsed estimate with a new date, which leaves the form pristine but must be saved. */
function isRenewal(saved: SavedDocument, { date }: ValidDocumentValues): boolean {
  return "validUntil" in saved && saved.status !== "approved" && saved.validUntil !== date;
}

function confirmOverwrite(): Promise<boolean> {
  return requestConfirmation({
    title: t("documents.conflict.title"),
    message: t("documents.conflict.message"),
    confirmLabel: t("documents.conflict.confirm"),
  });
}

export function useDocumentEditor({ kind, document, initialValues, onSave }: DocumentEditorOptions) {
  const [restoredDraft, setRestoredDraft] = useState(() =>
    findDraft(kind, document?.id, initialValues.selection?.customer.id),
  );
  const [draftId] = useState(() => restoredDraft?.id ?? randomUUID());
  const defaultValues: DocumentValues = { ...initialValues, ...restoredDraft?.values };
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues, mode: "onChange" });
  const { isDirty } = useFormState({ control: form.control });
  // Holds the version that the form's values started from, so a refetch of `document` must not replace it.
  const [saved, setSaved] = useState<SavedDocument | undefined>(
    document && { ...document, ...restoredDraft?.document },
  );
  const [finishedId, setFinishedId] = useState<string>();
  const openedId = document?.id;
  const hasChanges = isDirty || restoredDraft !== undefined;
  useDraftPersistence({ draftId, kind, form, saved, hasUnsavedChanges: hasChanges && !finishedId });

  function resetEditor(baseDocument: SavedDocument | undefined, values: DocumentValues) {
    setSaved(baseDocument);
    setRestoredDraft(undefined);
    form.reset(values);
  }

  const announceRestoredDraft = useEffectEvent(() =>
    showToast(t("sync.drafts.restored"), {
      action: { label: t("sync.drafts.startOver"), onPress: () => resetEditor(document, initialValues) },
    }),
  );
  useEffect(() => {
    if (restoredDraft) announceRestoredDraft();
  }, [restoredDraft]);

  // Navigation waits for the render in which the discard guard is off.
  useEffect(() => {
    if (!finishedId) return;
    if (finishedId === openedId) navigateBack();
    else router.replace(`/${kind}/${finishedId}`);
  }, [finishedId, openedId, kind]);

  /** Saves the form's valid values, unless the server already has them. */
  async function saveDocument(): Promise<SavedDocument> {
    const input = documentSchema.parse(form.getValues());
    if (saved && !hasChanges && !isRenewal(saved, input)) return saved;

    const result = await onSave({ saved, input }).catch(async (error: unknown) => {
      if (!saved || !hasErrorCode(error, "stale_version") || !(await confirmOverwrite())) throw error;
      return onSave({ saved: { id: saved.id, version: Number(error.details.currentVersion) }, input });
    });
    resetEditor(result, input);
    return result;
  }

  return { form, saved, saveDocument, finishEditing: setFinishedId };
}
