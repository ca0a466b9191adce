import { RequirePermission } from "@/components/navigation/RequirePermission";
import { UnbilledScreen } from "@/components/unbilled/UnbilledScreen";

export default function UnbilledRoute() {
  return (
    <RequirePermission permission="manage_billing">
      <UnbilledScreen />
    </RequirePermission>
  );
}
