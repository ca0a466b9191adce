// Arranges payments, accounting and finished work, for the Jest and Playwright suites alike.
import { randomUUID } from "node:crypto";

import axios from "axios";

import type { TestUser } from "./testApi";

/** What the fake gateway's card form posts for each of its test cards. */
export const CARD_SOURCES = { success: "src_success", decline: "src_decline", timeout: "src_timeout" };

/** The fake e-mail sender refuses this address. */
export const REJECTED_EMAIL = "rejected@example.com";

export function connectCardAccount(owner: TestUser) {
  return owner.put("/payment-settings", { paymentAccountId: `acct_${randomUUID().slice(0, 8)}` });
}

/** Returns the function that makes the connected realm fail, or recover if `failure` is null. */
export async function connectAccounting(owner: TestUser) {
  const realmId = `realm_${randomUUID().slice(0, 8)}`;
  await owner.put("/accounting/connection", { realmId });
  return (failure: "unreachable" | "rejected" | null) =>
    axios.put(`${owner.serverUrl}/dev/accounting/${realmId}`, { failure }, { proxy: false });
}

/** The fake gateway confirms this charge a few seconds later. */
export function startPendingCharge(
  owner: TestUser,
  { id, version }: { id: string; version: number },
  amountMinor: number,
) {
  return owner.post(`/invoices/${id}/charges`, {
    method: "card_app",
    amountMinor,
    version,
    source: CARD_SOURCES.timeout,
  });
}

export function approveEstimate(
  owner: TestUser,
  { id, version }: { id: string; version: number },
  selectedLineIndexes: number[] = [],
) {
  const stroke = Array.from({ length: 20 }, (_, index) => [index * 15, 40 + (index % 3) * 25]);
  return owner.post(`/estimates/${id}/approve`, {
    version,
    selectedLineIndexes,
    signerName: "Pat Baker",
    strokes: [stroke],
  });
}

export async function createStartedJob(owner: TestUser, fields: Record<string, unknown> = {}) {
  return owner.post(`/jobs/${(await owner.createJob(fields)).id}/status`, { status: "in_progress" });
}

export async function createCompletedJob(owner: TestUser, fields: Record<string, unknown> = {}) {
  return owner.post(`/jobs/${(await createStartedJob(owner, fields)).id}/status`, { status: "completed" });
}
