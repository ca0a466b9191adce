import { router } from "expo-router";
import { useState } from "react";

import { CustomerField } from "@/components/customers/CustomerField";
import type { SavedDocument, ValidDocumentValues } from "@/components/documents/documentForm";
import { DocumentDateRow, DocumentTextRow } from "@/components/documents/DocumentRows";
import { SendSheet } from "@/components/documents/SendSheet";
import { type DocumentEditorOptions, useDocumentEditor } from "@/components/documents/useDocumentEditor";
import { DepositRow } from "@/components/estimates/DepositRow";
import { submitForm } from "@/components/forms/submitForm";
import { listRequiredLines } from "@/components/lineItems/pricing";
import { LiveTotalBar, PricingField } from "@/components/lineItems/PricingField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { CustomerContact, SendInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { showToast } from "@/lib/store/toast";

interface DocumentEditorProps extends DocumentEditorOptions {
  onSend: (send: SendInput & { id: string }) => Promise<SavedDocument>;
}

function isCustomerLocked(document: SavedDocument): boolean {
  if (document.status !== "draft" || document.jobId !== null) return true;
  return "revision" in document && (document.revision > 1 || document.sentAt !== null);
}

export function DocumentEditor({ onSend, ...options }: DocumentEditorProps) {
  const { kind } = options;
  const { form, saved, saveDocument, finishEditing } = useDocumentEditor(options);
  const [recipient, setRecipient] = useState<CustomerContact>();
  const isEstimate = kind === "estimates";
  const isDraft = !saved || saved.status === "draft";

  async function openPreview() {
    router.push(`/preview/${kind}/${(await saveDocument()).id}`);
  }

  async function saveAndClose() {
    finishEditing((await saveDocument()).id);
    showToast(t("common.saved"));
  }

  function chooseChannel({ selection, pricing }: ValidDocumentValues) {
    if (listRequiredLines(pricing.lineItems).length > 0) return setRecipient(selection.customer);
    const message = t(pricing.lineItems.length > 0 ? "lineItems.allOptional" : "errors.line_items_required");
    form.setError("pricing", { message });
  }

  async function saveAndSend(send: SendInput) {
    const sent = await onSend({ id: (await saveDocument()).id, ...send });
    finishEditing(sent.id);
    return sent;
  }

  return (
    <Screen
      title={saved ? t(`documents.${kind}.numbered`, { number: saved.number }) : t(`documents.${kind}.new`)}
      actions={
        <IconButton icon="eye-outline" label={t("documents.preview")} onPress={() => submitForm(form, openPreview)} />
      }
      footer={
        <>
          <LiveTotalBar control={form.control} name="pricing" />
          <ActionBar>
            <Button
              fill
              label={t(isDraft ? "documents.saveDraft" : "common.save")}
              needsConnection
              onPress={() => submitForm(form, saveAndClose)}
            />
            <Button
              fill
              label={t("documents.send")}
              icon="paper-plane-outline"
              variant="primary"
              needsConnection
              onPress={() => submitForm(form, chooseChannel)}
            />
          </ActionBar>
        </>
      }
    >
      <ScrollContent>
        {saved?.status === "approved" && (
          <Banner tone="info" icon="lock-closed-outline" message={t("billing.estimate.reviseNotice")} />
        )}
        <CustomerField control={form.control} name="selection" isLocked={saved && isCustomerLocked(saved)} />
        <PricingField control={form.control} name="pricing" allowsOptionalLines={isEstimate}>
          {isEstimate && <DepositRow control={form.control} />}
          <DocumentDateRow control={form.control} kind={kind} />
          {isEstimate && <DocumentTextRow control={form.control} name="title" />}
          <DocumentTextRow control={form.control} name="notes" />
        </PricingField>
      </ScrollContent>
      {recipient && (
        <SendSheet kind={kind} customer={recipient} onSend={saveAndSend} onClose={() => setRecipient(undefined)} />
      )}
    </Screen>
  );
}
