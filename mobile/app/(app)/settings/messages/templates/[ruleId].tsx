import { useLocalSearchParams } from "expo-router";

import { TemplateScreen } from "@/components/notificationRules/TemplateScreen";

export default function TemplateRoute() {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  return <TemplateScreen ruleId={ruleId} />;
}
