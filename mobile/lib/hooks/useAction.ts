import { useRef, useState } from "react";

import { getDevice } from "@/lib/device/device";
import { type DevicePermission, PermissionDeniedError } from "@/lib/device/permissions";
import { t } from "@/lib/i18n";
import { describeError } from "@/lib/i18n/errors";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

/** A press handler. It may be async, and need not catch: the control that calls it reports a failure. */
export type Action = () => unknown;

export async function offerSystemSettings(permission: DevicePermission): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t(`common.permissions.${permission}.title`),
    message: t(`common.permissions.${permission}.message`),
    confirmLabel: t("common.openSettings"),
    cancelLabel: t("common.notNow"),
  });
  if (isConfirmed) await getDevice().system.openSettings();
}

export function showError(error: unknown): void {
  if (error instanceof PermissionDeniedError) void offerSystemSettings(error.permission);
  else showToast(describeError(error), { isError: true });
}

/** Runs `action`, shows its failure, and ignores further calls while its promise is pending. */
export function useAction(action: Action | undefined): { run: () => void; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  function setPending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function run() {
    if (isPendingRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.catch(showError).finally(() => setPending(false));
  }

  return { run, isPending };
}
