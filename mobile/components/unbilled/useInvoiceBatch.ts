import { useState } from "react";

import { isBillable, listJobIds } from "@/components/unbilled/plannedInvoices";
import type { PlannedInvoice } from "@/lib/api/schema.generated";
import { useBillJobs } from "@/lib/queries/unbilledWork";

const INVOICES_PER_REQUEST = 10;

export interface InvoiceBatch {
  plannedCount: number;
  remainingPlans: PlannedInvoice[];
  results: PlannedInvoice[];
  /** Jobs that someone else billed first. */
  skippedJobCount: number;
  /** The failure that stopped the batch before `remainingPlans`. */
  error?: unknown;
}

export function useInvoiceBatch() {
  const billJobs = useBillJobs();
  const [batch, setBatch] = useState<InvoiceBatch>();

  /** A failed request is repeated with the same job ids, so its idempotency key returns the original result. */
  async function resumeBatch(initialBatch: InvoiceBatch) {
    let current: InvoiceBatch = { ...initialBatch, error: undefined };
    setBatch(current);
    try {
      while (current.remainingPlans.length > 0) {
        const { invoices, skippedJobIds } = await billJobs(
          listJobIds(current.remainingPlans.slice(0, INVOICES_PER_REQUEST)),
        );
        current = {
          plannedCount: current.plannedCount,
          remainingPlans: current.remainingPlans.slice(INVOICES_PER_REQUEST),
          results: [...current.results, ...invoices],
          skippedJobCount: current.skippedJobCount + skippedJobIds.length,
        };
        setBatch(current);
      }
    } catch (error) {
      setBatch({ ...current, error });
    }
  }

  function startBatch(plans: PlannedInvoice[]) {
    const remainingPlans = plans.filter(isBillable);
    const results = plans.filter((plan) => !isBillable(plan));
    return resumeBatch({ plannedCount: remainingPlans.length, remainingPlans, results, skippedJobCount: 0 });
  }

  return { batch, startBatch, resumeBatch };
}
