import { ApiError, NetworkError } from "@/lib/api/errors";
import type { FieldError } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import errorTexts from "@/lib/i18n/en/errors.json";
import { StorageError } from "@/lib/offline/durableStorage";

function findCodeText(code: string, details: Record<string, unknown>): string | undefined {
  return code in errorTexts ? t(`errors.${code as keyof typeof errorTexts}`, { replace: details }) : undefined;
}

/** Pydantic's own messages name the broken limit, so they stand in for codes that have no text here. */
export function describeFieldError(error: ApiError, { code, message }: FieldError): string {
  return findCodeText(code, error.details) ?? message;
}

export function describeErrorCode(code: string, details: Record<string, unknown>): string {
  return findCodeText(code, details) ?? t("errors.unexpected");
}

export function describeError(error: unknown): string {
  if (error instanceof StorageError) return t("errors.storage");
  if (error instanceof NetworkError) return t("errors.network");
  if (!(error instanceof ApiError)) return t("errors.unexpected");
  const [fieldError] = error.fieldErrors;
  if (fieldError) return describeFieldError(error, fieldError);
  return describeErrorCode(error.code, error.details);
}
