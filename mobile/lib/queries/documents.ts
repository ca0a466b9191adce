import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { PrintableDocument } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";

/** How often a record is refetched while an outside service has yet to answer. */
export const PENDING_POLL_INTERVAL_MS = 2000;

/** Creates a document from `input`, or replaces `saved` if it is still at that version. */
export interface DocumentSave<Input> {
  saved?: { id: string; version: number };
  input: Input;
}

export const PRINTABLE_KINDS = ["estimates", "invoices", "payments"] as const;
export type PrintableKind = (typeof PRINTABLE_KINDS)[number];

function fetchPrintable(kind: PrintableKind, id: string): Promise<PrintableDocument> {
  return api.get(`/${kind}/{id}/printable`, { id });
}

export function usePrintableQuery(kind: PrintableKind, id: string) {
  return useQuery({ queryKey: ["printable", kind, id], queryFn: () => fetchPrintable(kind, id), gcTime: 0 });
}

export async function sharePdf(kind: PrintableKind, id: string): Promise<void> {
  await getDevice().pdf.share(await fetchPrintable(kind, id));
}
