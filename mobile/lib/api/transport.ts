import axios, { type AxiosRequestConfig } from "axios";

import { checkReachability } from "@/lib/api/connectivity";
import { ApiError, NetworkError } from "@/lib/api/errors";
import { getDevice } from "@/lib/device/device";
import { clearToken, useSession } from "@/lib/store/session";

const DEFAULT_TIMEOUT_MS = 20_000;

/** Makes a path that the API returned, such as `logoUrl`, absolute. */
export function toServerUrl(path: string): string {
  return getDevice().serverUrl + path;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Resolves with the response's JSON, or rejects with `ApiError` or `NetworkError`. */
export async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
  const { token } = useSession.getState();
  const { status, data, headers } = await axios
    .request({
      timeout: DEFAULT_TIMEOUT_MS,
      ...config,
      baseURL: getDevice().serverUrl,
      headers: { ...getAuthorizationHeaders(), ...config.headers },
      paramsSerializer: { indexes: null },
      validateStatus: () => true,
    })
    .catch((cause: unknown) => {
      if (!axios.isCancel(cause)) checkReachability();
      throw new NetworkError(`${config.method} ${config.url} got no response.`, { cause });
    });

  // A captive portal or a proxy answers with its own page, under any status.
  const isJson = String(headers["content-type"]).startsWith("application/json") && typeof data === "object";
  if (status === 204 || (isJson && status < 300)) return data;
  const isApiError = isJson && Boolean(data?.code);
  if (!isApiError || status >= 500) checkReachability();
  if (!isApiError) throw new NetworkError(`${config.method} ${config.url} got a non-API ${status} response.`);

  // A late 401 for an earlier token must not end the current session.
  if (status === 401 && token && token === useSession.getState().token) await clearToken({ hasExpired: true });
  throw new ApiError(status, data);
}
