import { Badge } from "@/components/ui/Badge";
import type { EstimateStatus, InvoiceStatus, JobStatus, PaymentStatus } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import type { JobStatusFields } from "@/lib/i18n/formatters";
import type { Tone } from "@/lib/theme/colors";

export const STATUS_TONES: Record<EstimateStatus | InvoiceStatus | JobStatus | PaymentStatus, Tone> = {
  draft: "neutral",
  unscheduled: "neutral",
  expired: "neutral",
  void: "neutral",
  cancelled: "neutral",
  refunded: "neutral",
  sent: "info",
  viewed: "info",
  scheduled: "info",
  en_route: "warning",
  partially_paid: "warning",
  pending: "warning",
  in_progress: "active",
  approved: "success",
  completed: "success",
  paid: "success",
  succeeded: "success",
  declined: "danger",
  failed: "danger",
};

export function EstimateBadge({ status }: { status: EstimateStatus }) {
  return <Badge label={t(`statuses.estimate.${status}`)} tone={STATUS_TONES[status]} />;
}

export function InvoiceBadge({ status, overdueDays = 0 }: { status: InvoiceStatus; overdueDays?: number }) {
  if (overdueDays > 0) return <Badge label={t("statuses.overdue", { count: overdueDays })} tone="danger" />;
  return <Badge label={t(`statuses.invoice.${status}`)} tone={STATUS_TONES[status]} />;
}

export function JobBadge({ job }: { job: JobStatusFields }) {
  const { formatJobStatus } = useFormatters();
  return <Badge label={formatJobStatus(job)} tone={STATUS_TONES[job.status]} />;
}

export function PaymentBadge({ status }: { status: PaymentStatus }) {
  return <Badge label={t(`statuses.payment.${status}`)} tone={STATUS_TONES[status]} />;
}
