import type { JobStatus } from "@/lib/domain/jobStatus";

interface BillableJob {
  status: JobStatus;
  totalMinor: number;
  noCharge: boolean;
  invoiceId: string | null;
  /** Null if there is none, or if the member may not see the invoice that `invoiceId` names. */
  invoice: { status: string; balanceMinor: number; followsJob: boolean } | null;
}

/** Whether the job's own line items can still change. An invoice holds the prices, unless it only holds a deposit. */
export function canRepriceJob({ status, invoiceId, invoice }: BillableJob): boolean {
  return status !== "cancelled" && (invoiceId === null || invoice?.followsJob === true);
}

export function canSetNoCharge({ status, invoiceId }: BillableJob): boolean {
  return status !== "cancelled" && invoiceId === null;
}

export function canInvoiceJob(job: BillableJob): boolean {
  return canSetNoCharge(job) && !job.noCharge;
}

/** Whether the job has an amount to collect or a draft invoice to issue. */
export function needsCheckout(job: BillableJob): boolean {
  if (job.invoice) return job.invoice.balanceMinor > 0 || job.invoice.status === "draft";
  return canInvoiceJob(job) && job.totalMinor > 0;
}
