import type { PlannedInvoice } from "@/lib/api/schema.generated";

export function isBillable({ problem }: PlannedInvoice): boolean {
  return problem !== "no_line_items";
}

export function listJobIds(plans: PlannedInvoice[]): string[] {
  return plans.flatMap(({ jobs }) => jobs.map(({ id }) => id));
}

export function sumBalances(plans: PlannedInvoice[]): number {
  return plans.reduce((sum, { totalMinor, paidMinor }) => sum + Math.max(totalMinor - paidMinor, 0), 0);
}

/** Adds the `id` that a list needs. A planned invoice has none until it is issued. */
export function addListKey(plan: PlannedInvoice): PlannedInvoice & { id: string } {
  return { ...plan, id: listJobIds([plan]).join() };
}
