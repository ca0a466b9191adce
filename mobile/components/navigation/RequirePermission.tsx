import type { ReactNode } from "react";

import { NotAllowedState } from "@/components/ui/ErrorStates";
import { Screen } from "@/components/ui/Screen";
import type { Permission } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

/** Guards a route that a link or a changed role could reach without its menu entry. */
export function RequirePermission({ permission, children }: { permission: Permission; children: ReactNode }) {
  if (useHasPermission(permission)) return children;
  return (
    <Screen title={t("common.appName")}>
      <NotAllowedState />
    </Screen>
  );
}
