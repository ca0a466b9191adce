import { Stack } from "expo-router";

import { RequirePermission } from "@/components/navigation/RequirePermission";
import { useStackOptions } from "@/components/navigation/useStackOptions";
import type { Permission } from "@/lib/api/schema.generated";

/** The layout of a route directory whose every screen needs `permission`. */
export function GuardedStack({ permission }: { permission: Permission }) {
  return (
    <RequirePermission permission={permission}>
      <Stack screenOptions={useStackOptions()} />
    </RequirePermission>
  );
}
