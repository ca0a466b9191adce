import { Stack } from "expo-router";

import { RequirePermission } from "@/components/navigation/RequirePermission";
import { useStackOptions } from "@/components/navigation/useStackOptions";

export default function SettingsStack() {
  return (
    <RequirePermission permission="manage_settings">
      <Stack screenOptions={useStackOptions()} />
    </RequirePermission>
  );
}
