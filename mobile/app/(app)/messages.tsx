import { useLocalSearchParams } from "expo-router";

import { MessageLogScreen } from "@/components/messages/MessageLogScreen";

export default function MessageLogRoute() {
  const { customerId, status } = useLocalSearchParams<{ customerId?: string; status?: string }>();
  return <MessageLogScreen customerId={customerId} status={status === "failed" ? status : undefined} />;
}
