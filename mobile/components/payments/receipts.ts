import type { InvoiceDetail, MessageDetail } from "@/lib/api/schema.generated";

export function isSentReceipt({ paymentId, status }: MessageDetail): boolean {
  return paymentId !== null && (status === "sent" || status === "queued");
}

export function findSentReceipt({ messages }: InvoiceDetail, paymentId: string | undefined): MessageDetail | undefined {
  return messages.find((message) => message.paymentId === paymentId && isSentReceipt(message));
}
