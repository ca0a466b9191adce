import { t } from "@/lib/i18n";
import { requestConfirmation } from "@/lib/store/confirmation";

/** Calls `onDiscard` if the user agrees to lose work that exists only on this phone. */
export async function confirmDiscardUnsent(onDiscard: () => Promise<void>): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t("sync.discard.title"),
    message: t("sync.discard.message"),
    confirmLabel: t("sync.discard.action"),
    isDestructive: true,
  });
  if (isConfirmed) await onDiscard();
}
