import { GuardedStack } from "@/components/navigation/GuardedStack";

export default function SettingsStack() {
  return <GuardedStack permission="manage_settings" />;
}
