import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { t } from "@/lib/i18n";
import { requestConfirmation } from "@/lib/store/confirmation";

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}

/** Asks before the back button, a swipe or Android's back closes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    // `source` would default to this screen's key, and a parent stack ignores an action from a key it does not hold.
    navigation.dispatch({ source: undefined, ...data.action });
  });
}
