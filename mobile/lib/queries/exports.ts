import { onlineManager } from "@tanstack/react-query";

import { API_PREFIX } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import type { ReportSummary } from "@/lib/api/schema.generated";
import { getAuthorizationHeaders, toServerUrl } from "@/lib/api/transport";
import { getDevice } from "@/lib/device/device";
import type { CalendarDate } from "@/lib/domain/dates";

export type ExportKind = "customers" | "invoices" | "payments" | "catalog" | "business";

async function shareDownload(path: string, fileName: string): Promise<void> {
  if (!onlineManager.isOnline()) throw new NetworkError(`Cannot download ${fileName} while offline.`);
  await getDevice().files.downloadAndShare(toServerUrl(API_PREFIX + path), getAuthorizationHeaders(), fileName);
}

export function shareExport(kind: ExportKind, today: CalendarDate): Promise<void> {
  const fileName = kind === "business" ? "business.zip" : `${kind}.csv`;
  return shareDownload(`/exports/${fileName}`, `${today}-${fileName}`);
}

export function shareReport({ fromDate, toDate, interval }: ReportSummary): Promise<void> {
  return shareDownload(
    `/reports/summary.csv?fromDate=${fromDate}&toDate=${toDate}&interval=${interval}`,
    `report-${fromDate}-to-${toDate}.csv`,
  );
}
