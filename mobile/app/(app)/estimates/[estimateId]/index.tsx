import { useLocalSearchParams } from "expo-router";

import { EstimateScreen } from "@/components/estimates/EstimateScreen";

export default function EstimateRoute() {
  const { estimateId } = useLocalSearchParams<{ estimateId: string }>();
  return <EstimateScreen estimateId={estimateId} />;
}
