import { t } from "@/lib/i18n";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";
import { removeWrite } from "@/lib/offline/writeQueue";
import { requestConfirmation } from "@/lib/store/confirmation";

export async function confirmDiscardWrite(write: QueuedWrite): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t("sync.discard.title"),
    message: t("sync.discard.message"),
    confirmLabel: t("sync.discard.action"),
    isDestructive: true,
  });
  if (isConfirmed) await removeWrite(write);
}
