import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { InvoiceAge, ReportInterval, ReportPreset } from "@/lib/api/schema.generated";
import type { DateRange } from "@/lib/domain/dates";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export type ReportPeriod = { preset: ReportPreset } | DateRange;

export const DEFAULT_PERIOD: ReportPeriod = { preset: "last_5_weeks" };

/** Without `interval`, the server chooses one from the length of `period`. */
export function useReportQuery(period: ReportPeriod, interval?: ReportInterval) {
  return useQuery({
    queryKey: ["reports", "summary", period, interval],
    queryFn: () => api.get("/reports/summary", { query: { ...period, interval } }),
    placeholderData: keepPreviousData,
    meta: { tables: ["payments", "invoices", "estimates", "jobs"] },
  });
}

export function useOutstandingInvoicesQuery(age?: InvoiceAge) {
  return usePagedQuery(["reports", "outstanding", age], (page) =>
    api.get("/reports/outstanding-invoices", { query: { ...page, age } }),
  );
}
