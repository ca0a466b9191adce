import type { AxiosRequestConfig } from "axios";

import type { paths } from "@/lib/api/schema.generated";
import { sendRequest } from "@/lib/api/transport";
import { getDevice } from "@/lib/device/device";
import type { LocalFile } from "@/lib/device/files";

export const API_PREFIX = "/api/v1";
const UPLOAD_TIMEOUT_MS = 180_000;

type Method = "get" | "post" | "put" | "patch" | "delete";
type Routes = { [P in keyof paths as P extends `${typeof API_PREFIX}${infer Path}` ? Path : never]: paths[P] };
type PathWith<M extends Method> = { [P in keyof Routes]: Routes[P][M] extends object ? P : never }[keyof Routes];

type JsonContent<T> = T extends { content: { "application/json": infer Json } } ? Json : void;
type SuccessBody<Operation> = Operation extends { responses: infer R }
  ? JsonContent<R[keyof R & (200 | 201 | 202 | 204)]>
  : never;
type PathOptions<Operation> = Operation extends { parameters: { path: infer Values } } ? Values : unknown;
type QueryOptions<Operation> = Operation extends { parameters: infer P } ? Pick<P, keyof P & "query"> : unknown;
type BodyOptions<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { "application/json": infer Json } ? Json : FormData }
  : Operation extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : unknown;

interface CommonOptions {
  idempotencyKey?: string;
  config?: Pick<AxiosRequestConfig, "timeout" | "signal" | "onUploadProgress">;
}

type Options<Operation> = PathOptions<Operation> & QueryOptions<Operation> & BodyOptions<Operation> & CommonOptions;
type OptionsArgument<Operation> = object extends Options<Operation> ? [Options<Operation>?] : [Options<Operation>];

function createMethod<M extends Method>(method: M) {
  return <P extends PathWith<M>>(path: P, ...[options]: OptionsArgument<Routes[P][M]>) => {
    const { query, body, idempotencyKey, config, ...pathValues } = (options ?? {}) as CommonOptions &
      Record<string, unknown>;
    return sendRequest<SuccessBody<Routes[P][M]>>({
      method,
      url:
        API_PREFIX + path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(pathValues[name]))),
      params: query,
      data: body,
      headers: { "Idempotency-Key": idempotencyKey },
      ...(body instanceof FormData && { timeout: UPLOAD_TIMEOUT_MS }),
      ...config,
    });
  };
}

/** Typed by the server's OpenAPI file: `api.put("/customers/{id}", { id, body, idempotencyKey })`. */
export const api = {
  get: createMethod("get"),
  post: createMethod("post"),
  put: createMethod("put"),
  patch: createMethod("patch"),
  delete: createMethod("delete"),
};

export async function createUploadForm(file: LocalFile, fields: Record<string, string> = {}): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await getDevice().files.appendToForm(form, "file", file);
  return form;
}
