import { useLocalSearchParams } from "expo-router";

import { ApprovalScreen } from "@/components/estimates/ApprovalScreen";

export default function ApproveEstimateRoute() {
  const { estimateId, version, lines } = useLocalSearchParams<{
    estimateId: string;
    version: string;
    lines?: string;
  }>();
  const selectedLineIndexes = lines ? lines.split(",").map(Number) : [];
  return <ApprovalScreen estimateId={estimateId} selection={{ version: Number(version), selectedLineIndexes }} />;
}
