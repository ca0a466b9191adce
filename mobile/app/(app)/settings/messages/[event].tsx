import { useLocalSearchParams } from "expo-router";

import { EventRulesScreen } from "@/components/notificationRules/EventRulesScreen";

export default function EventRulesRoute() {
  const { event } = useLocalSearchParams<{ event: string }>();
  return <EventRulesScreen eventName={event} />;
}
