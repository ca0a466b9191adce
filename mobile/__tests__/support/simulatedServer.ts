import { setImmediate as flushPromises } from "node:timers/promises";

import { interceptRequests } from "./faults";

export const LATENCY_MS = 100;

function buildResponse(status, data, contentType = "application/json") {
  return { status, data, headers: { "content-type": contentType } };
}

function buildError(status, code) {
  return buildResponse(status, { code, message: code, fieldErrors: [], details: {} });
}

/** Each fault gets the function that applies the request, and returns the response, or null if that is lost. */
export const FAULTS = {
  none: (apply) => apply(),
  lostRequest: () => null,
  lostResponse: (apply) => apply() && null,
  duplicatedRequest: (apply) => apply() && apply(),
  serverError: () => buildError(500, "internal_error"),
  gatewayTimeout: (apply) => apply() && buildResponse(504, "<h1>Timeout</h1>", "text/html"),
  requestTimeout: () => buildError(408, "timeout"),
  rateLimit: () => buildError(429, "rate_limited"),
  expiredSession: () => buildError(401, "unauthenticated"),
  portalPage: () => buildResponse(200, "<h1>Free Wi-Fi</h1>", "text/html"),
  portalJson: () => buildResponse(200, { captive: true }),
  portalNoContent: () => buildResponse(204, ""),
};

/**
 * Answers the queue's requests under fake timers, with the real server's idempotency rules. Each write takes the
 * next name in `faults`. `errorsByJobId` maps a job to the `[status, code]` that its writes get.
 */
export function simulateServer({ faults = [], errorsByJobId = {} } = {}) {
  const remainingFaults = [...faults];
  const recordsByKey = new Map();
  const server = { appliedWrites: [], tokens: [], maxConcurrency: 0 };
  const openRequests = new Set();

  function applyWrite({ url, data, headers }) {
    const [, jobId, route] = url.match(/jobs\/(.+)\/(.+)/);
    const body = typeof data === "string" ? JSON.parse(data) : { clientId: data.get("clientId") };
    const fingerprint = url + JSON.stringify(body);
    const record = recordsByKey.get(headers["Idempotency-Key"]);
    if (record) return record.fingerprint === fingerprint ? record.response : buildError(422, "idempotency_key_reused");
    if (errorsByJobId[jobId]) return buildError(...errorsByJobId[jobId]);

    server.appliedWrites.push({ jobId, route, body });
    const job = { id: jobId, status: "in_progress", noteConflicts: [] };
    const response = buildResponse(200, body.clientId ? { clientId: body.clientId, job } : job);
    recordsByKey.set(headers["Idempotency-Key"], { fingerprint, response });
    return response;
  }

  interceptRequests(async (request) => {
    if (request.url.endsWith("/health")) return buildResponse(200, { status: "ok" });
    server.tokens.push(request.headers.Authorization?.replace("Bearer ", ""));
    openRequests.add(request);
    const concurrency = [...openRequests].filter(({ signal }) => !signal.aborted).length;
    server.maxConcurrency = Math.max(server.maxConcurrency, concurrency);

    const response = FAULTS[remainingFaults.shift() ?? "none"](() => applyWrite(request));
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    openRequests.delete(request);
    if (!response) throw new Error("Network Error");
    return response;
  });
  return server;
}

export async function advanceTime(durationMs) {
  await flushPromises();
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}
