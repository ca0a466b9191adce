import { router } from "expo-router";

import { useCreateJobInvoice } from "@/lib/queries/invoices";

/** Returns the function that creates the job's draft invoice and opens it. */
export function useInvoiceCreation(jobId: string): () => Promise<void> {
  const createJobInvoice = useCreateJobInvoice();
  return async () => router.push(`/invoices/${(await createJobInvoice(jobId)).id}`);
}
