import type { ErrorResponse, FieldError } from "@/lib/api/schema.generated";

/** The server answered with a refusal. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: FieldError[];
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: ErrorResponse,
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
    this.details = body.details;
  }
}

/** No answer came from the API itself, so a write may or may not have been applied. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 408 || error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}
