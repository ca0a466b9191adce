import { useLocalSearchParams } from "expo-router";

import { RequirePermission } from "@/components/navigation/RequirePermission";
import { MoveDayScreen } from "@/components/schedule/moveDay/MoveDayScreen";

export default function MoveDayRoute() {
  const { date, assigneeId } = useLocalSearchParams<{ date?: string; assigneeId?: string }>();
  return (
    <RequirePermission permission="dispatch_jobs">
      <MoveDayScreen date={date} initialAssigneeId={assigneeId} />
    </RequirePermission>
  );
}
