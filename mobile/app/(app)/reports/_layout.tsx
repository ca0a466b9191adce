import { GuardedStack } from "@/components/navigation/GuardedStack";

export default function ReportsStack() {
  return <GuardedStack permission="view_reports" />;
}
