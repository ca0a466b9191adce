import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import type {
  DocumentKind,
  DocumentValues,
  SavedDocument,
  ValidDocumentValues,
} from "@/components/documents/documentForm";
import type { Form } from "@/components/forms/submitForm";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { showError } from "@/lib/hooks/useAction";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";
import { deleteDraft, saveDraft } from "@/lib/offline/drafts";
import { showToast } from "@/lib/store/toast";

interface DraftPersistenceOptions {
  draftId: string;
  kind: DocumentKind;
  form: Form<DocumentValues, ValidDocumentValues>;
  saved: SavedDocument | undefined;
  hasUnsavedChanges: boolean;
}

/** Keeps the editor's unsaved changes on disk, and decides what leaving the editor does with them. */
export function useDraftPersistence({ draftId, kind, form, saved, hasUnsavedChanges }: DraftPersistenceOptions): void {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const values = useWatch({ control: form.control });
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return void deleteDraft(draftId).catch(showError);
    const customer = form.getValues("selection")?.customer;
    saveDraft({
      id: draftId,
      kind,
      document: saved && { id: saved.id, version: saved.version },
      customer: customer && { id: customer.id, name: customer.name },
      values,
    }).then(
      () => setHasStorageFailed(false),
      (error: unknown) => {
        setHasStorageFailed(true);
        showError(error);
      },
    );
  }, [draftId, kind, form, saved, hasUnsavedChanges, values]);

  // Offline the user cannot save, so leaving keeps the draft instead of asking to discard it.
  const keepsDraft = hasUnsavedChanges && !isOnline && !hasStorageFailed;
  useDiscardGuard(hasUnsavedChanges && !keepsDraft, () => deleteDraft(draftId).catch(showError));
  useEffect(() => {
    if (keepsDraft) return navigation.addListener("beforeRemove", () => showToast(t("sync.drafts.kept")));
  }, [keepsDraft, navigation]);
}
