import { router } from "expo-router";

import { DocumentActions } from "@/components/documents/DocumentActions";
import { toRenewalInput } from "@/components/estimates/estimateInput";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useDeleteEstimate, useSaveEstimate } from "@/lib/queries/estimates";
import { showToast } from "@/lib/store/toast";

export function EstimateActions({ estimate }: { estimate: EstimateDetail }) {
  const { business } = useAccount();
  const saveEstimate = useSaveEstimate();
  const deleteEstimate = useDeleteEstimate();

  async function openDuplicate() {
    const duplicate = await saveEstimate({ input: toRenewalInput(estimate, business) });
    router.push(`/estimates/${duplicate.id}`);
    showToast(t("documents.duplicated"));
  }

  return (
    <DocumentActions
      kind="estimates"
      document={estimate}
      onDelete={estimate.sentAt ? undefined : deleteEstimate}
      menuItems={[
        { label: t("documents.duplicate"), icon: "copy-outline", needsConnection: true, onPress: openDuplicate },
      ]}
    />
  );
}
