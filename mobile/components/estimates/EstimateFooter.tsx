import { router } from "expo-router";

import { NextStepBar } from "@/components/documents/NextStepBar";
import { openApproval } from "@/components/estimates/ApprovalScreen";
import { getDefaultValidUntil, toRenewalInput } from "@/components/estimates/estimateInput";
import type { EstimateSheetName } from "@/components/estimates/EstimateSheet";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { getToday } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useCanTakeCards } from "@/lib/queries/cardPayments";
import { useSaveEstimate } from "@/lib/queries/estimates";

interface EstimateFooterProps {
  estimate: EstimateDetail;
  onOpenSheet: (name: EstimateSheetName) => void;
}

function ApprovedFooter({ estimate: { jobId, deposit }, onOpenSheet }: EstimateFooterProps) {
  const canTakeCard = useCanTakeCards() && !deposit?.pendingAttempt;
  const { isCompact } = useLayout();
  const record = { label: t("billing.deposit.record"), onPress: () => onOpenSheet("recordDeposit") };
  const takeCard = {
    label: t(isCompact ? "payments.card.takeShort" : "billing.deposit.takeByCard"),
    onPress: () => onOpenSheet("cardDeposit"),
  };
  const openJob = jobId !== null && {
    label: t("documents.openJob"),
    needsConnection: false,
    onPress: () => router.push(`/jobs/${jobId}`),
  };

  if (!deposit?.dueMinor) return openJob && <NextStepBar primary={openJob} />;
  if (canTakeCard) return <NextStepBar secondary={record} primary={takeCard} />;
  return <NextStepBar secondary={openJob} primary={record} />;
}

function ExpiredFooter({ estimate }: { estimate: EstimateDetail }) {
  const { business } = useAccount();
  const { formatDate } = useFormatters();
  const saveEstimate = useSaveEstimate();
  return (
    <NextStepBar
      primary={{
        label: t("billing.estimate.extend", { date: formatDate(getDefaultValidUntil(business)) }),
        icon: "calendar-outline",
        onPress: () => saveEstimate({ saved: estimate, input: toRenewalInput(estimate, business) }),
      }}
    />
  );
}

export function EstimateFooter({ estimate, onOpenSheet }: EstimateFooterProps) {
  const { id, status, lineItems, validUntil } = estimate;
  const { timeZone } = useAccount().business;
  if (status === "approved") return <ApprovedFooter estimate={estimate} onOpenSheet={onOpenSheet} />;
  if (validUntil < getToday(timeZone)) return <ExpiredFooter estimate={estimate} />;

  const edit = {
    label: t("billing.estimate.edit"),
    needsConnection: false,
    onPress: () => router.push(`/estimates/${id}/edit`),
  };
  const send = {
    label: t(status === "draft" ? "documents.send" : "documents.sendAgain"),
    icon: "paper-plane-outline",
    onPress: () => onOpenSheet("send"),
  } as const;
  const sign = {
    label: t("billing.approval.start"),
    icon: "create-outline",
    onPress: () => (lineItems.some((line) => line.optional) ? onOpenSheet("options") : openApproval(estimate)),
  } as const;

  if (lineItems.every((line) => line.optional)) return <NextStepBar primary={edit} />;
  if (status === "declined") return <NextStepBar secondary={send} primary={edit} />;
  if (status === "draft") return <NextStepBar secondary={sign} primary={send} />;
  return <NextStepBar secondary={send} primary={sign} />;
}
