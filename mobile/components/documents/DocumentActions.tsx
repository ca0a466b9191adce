import { router } from "expo-router";

import { copyLink } from "@/components/documents/copyLink";
import type { DocumentKind, SavedDocument } from "@/components/documents/documentForm";
import { useCloseScreen } from "@/components/navigation/useCloseScreen";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, OverflowMenu } from "@/components/ui/Menu";
import { t } from "@/lib/i18n";
import { sharePdf } from "@/lib/queries/documents";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

interface DocumentActionsProps {
  kind: DocumentKind;
  document: SavedDocument;
  menuItems: (MenuItem | false)[];
  /** Given only if the document can be deleted. */
  onDelete?: (id: string) => Promise<unknown>;
}

/** The header buttons of an estimate or invoice: share, and a menu of `menuItems` and the shared actions. */
export function DocumentActions({ kind, document, menuItems, onDelete }: DocumentActionsProps) {
  const { id, number, status, publicUrl, customer, jobId } = document;
  const closeScreen = useCloseScreen();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("documents.deleteDraft.title"),
      message: t("documents.deleteDraft.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete?.(id);
    closeScreen();
    showToast(t("documents.deleteDraft.done"));
  }

  return (
    <>
      <IconButton icon="share-outline" label={t("documents.sharePdf")} onPress={() => sharePdf(kind, id)} />
      <OverflowMenu
        title={t(`documents.${kind}.numbered`, { number })}
        items={[
          ...menuItems,
          { label: t("documents.preview"), icon: "eye-outline", onPress: () => router.push(`/preview/${kind}/${id}`) },
          status !== "draft" && {
            label: t("documents.copyLink"),
            icon: "link-outline",
            onPress: () => copyLink(publicUrl),
          },
          jobId !== null && {
            label: t("documents.openJob"),
            icon: "construct-outline",
            onPress: () => router.push(`/jobs/${jobId}`),
          },
          {
            label: t("documents.openCustomer"),
            icon: "person-outline",
            onPress: () => router.push(`/customers/${customer.id}`),
          },
          onDelete !== undefined && {
            label: t("documents.deleteDraft.action"),
            icon: "trash-outline",
            isDestructive: true,
            needsConnection: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
