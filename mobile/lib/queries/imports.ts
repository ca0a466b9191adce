import type { AxiosProgressEvent } from "axios";

import { api, createUploadForm } from "@/lib/api/client";
import type { CatalogImportResult, CustomerImportResult, ImportField } from "@/lib/api/schema.generated";
import type { LocalFile } from "@/lib/device/files";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export type ImportKind = "customers" | "catalog";
export type ImportResult = CustomerImportResult | CatalogImportResult;

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile;
  /** One field for each column. Without it, the server guesses. */
  columnMapping?: ImportField[];
  decimalSeparator?: "." | ",";
}

type ProgressListener = (uploadedFraction: number) => void;

async function sendImport(
  { kind, file, columnMapping, decimalSeparator }: ImportRequest,
  { dryRun, onProgress, idempotencyKey }: { dryRun: boolean; onProgress?: ProgressListener; idempotencyKey?: string },
): Promise<ImportResult> {
  const body = await createUploadForm(file, {
    dryRun: String(dryRun),
    ...(columnMapping && { columnMapping: JSON.stringify(columnMapping) }),
    ...(decimalSeparator && { decimalSeparator }),
  });
  const config = { onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(progress) };
  return api.post(`/imports/${kind}`, { body, idempotencyKey, config });
}

/** Resolves with what the import would do, and stores nothing. */
export function previewImport(request: ImportRequest, onProgress?: ProgressListener): Promise<ImportResult> {
  return sendImport(request, { dryRun: true, onProgress });
}

export function useRunImport(onProgress: ProgressListener) {
  return useApiWrite((request: ImportRequest, idempotencyKey) =>
    sendImport(request, { dryRun: false, onProgress, idempotencyKey }),
  );
}
