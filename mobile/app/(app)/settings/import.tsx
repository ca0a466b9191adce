import { useLocalSearchParams } from "expo-router";

import { ImportScreen } from "@/components/dataTransfer/ImportScreen";

export default function ImportRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <ImportScreen initialKind={kind === "catalog" ? "catalog" : "customers"} />;
}
