import { PendingAttemptBanner } from "@/components/payments/PendingAttemptBanner";
import { useInvoiceQuery } from "@/lib/queries/invoices";

/** Renders nothing unless a card payment on the job's invoice is pending. */
export function JobPaymentNotice({ invoiceId }: { invoiceId: string }) {
  const attempt = useInvoiceQuery(invoiceId).data?.pendingAttempt;
  return attempt ? <PendingAttemptBanner attempt={attempt} /> : null;
}
