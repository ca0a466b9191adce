import { t } from "@/lib/i18n";
import { useDrafts } from "@/lib/offline/drafts";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { signOut } from "@/lib/queries/session";
import { requestConfirmation } from "@/lib/store/confirmation";

/** Signs out, after a warning if the member has work that the server lacks. That work stays on the phone. */
export async function confirmSignOut(): Promise<void> {
  const { pendingWrites, refusedWrites } = useWriteQueue.getState();
  const hasUnsentWork = pendingWrites.length + refusedWrites.length + useDrafts.getState().drafts.length > 0;
  const isConfirmed =
    !hasUnsentWork ||
    (await requestConfirmation({
      title: t("sync.signOut.title"),
      message: t("sync.signOut.message"),
      confirmLabel: t("sync.signOut.confirm"),
      cancelLabel: t("sync.signOut.cancel"),
    }));
  if (isConfirmed) await signOut();
}
