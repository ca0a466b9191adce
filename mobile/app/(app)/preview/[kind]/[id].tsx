import { useLocalSearchParams } from "expo-router";

import { PreviewScreen } from "@/components/documents/PreviewScreen";
import { PRINTABLE_KINDS } from "@/lib/queries/documents";

export default function PreviewRoute() {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  return <PreviewScreen kind={PRINTABLE_KINDS.find((knownKind) => knownKind === kind) ?? "invoices"} id={id} />;
}
