// Every public page in each of its states, for the accessibility tests and the screenshots alike.
import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import { submitTestCard } from "./cardForm";
import { expect, signInDemoUser } from "./fixtures";
import { SERVER_URL } from "./ports";
import { buildLine, DEMO_PASSWORD, generateEmail, TEST_PASSWORD, TestUser } from "../../dev/testApi";
import { approveEstimate, connectCardAccount, startPendingCharge } from "../../dev/testBilling";

type Fields = Record<string, unknown>;
type PageOpener = (page: Page, owner: TestUser) => Promise<unknown>;

export const LONG_NAME = "The Greater Springfield Homeowners and Residents Association";
const LINE_ITEMS = [
  buildLine(115_000, { description: "50 gal water heater", taxable: true }),
  buildLine(12_000, { description: "Installation labor", qty: "2.5" }),
];
export const LARGE_LINE_ITEMS = [
  buildLine(41_152_263, { description: "Replace the risers and every branch line in all buildings", qty: "3" }),
];
const HOURLY_BOOKING_LIMIT = 5;
const OPTIONAL_LINE = buildLine(18_000, { description: "Expansion tank", taxable: true, optional: true });

export function createBrandedOwner(): Promise<TestUser> {
  return TestUser.createOwner(SERVER_URL, {
    name: "Riverbend Plumbing",
    brandColor: "#166A4C",
    phone: "(202) 555-0142",
    email: "hello@example.com",
    address: "64 Foundry Street, Springfield, MA 01103",
    terms: "Labor is guaranteed for 12 months.",
  });
}

export async function openEstimate(page: Page, owner: TestUser, fields: Fields = {}) {
  const estimate = await owner.createSentEstimate({ lineItems: LINE_ITEMS, ...fields });
  await page.goto(estimate.publicUrl);
  return estimate;
}

export async function openInvoice(page: Page, owner: TestUser, fields: Fields = {}) {
  await connectCardAccount(owner);
  const invoice = await owner.createSentInvoice({ lineItems: LINE_ITEMS, ...fields });
  await page.goto(invoice.publicUrl);
  return invoice;
}

export async function openBookingForm(page: Page, owner: TestUser): Promise<void> {
  // The form is limited per visitor, so each page names its own, as a reverse proxy does.
  await page.setExtraHTTPHeaders({ "X-Forwarded-For": `2001:db8:${randomInt(1, 9999)}:${randomInt(1, 9999)}::1` });
  await page.goto((await owner.get("/booking-link")).url);
}

export async function submitBookingForm(page: Page, phone = "(202) 555-0162"): Promise<void> {
  await page.getByLabel("What do you need?").fill("No hot water upstairs");
  await page.getByLabel("Address").fill("205 Willow Avenue");
  await page.getByLabel("Your name").fill("Nina Patel");
  await page.getByLabel("Phone").fill(phone);
  await submitForm(page, "Send request");
}

export async function recordCashPayment(owner: TestUser, invoiceId: string, amountMinor: number) {
  return (await owner.post(`/invoices/${invoiceId}/payments`, { method: "cash", amountMinor })).payments[0];
}

async function submitForm(page: Page, buttonName: string): Promise<void> {
  await Promise.all([page.waitForEvent("load"), page.getByRole("button", { name: buttonName }).click()]);
}

async function openPasswordReset(page: Page, owner: TestUser): Promise<void> {
  await owner.post("/auth/password-reset", { email: owner.email });
  await page.goto(await owner.waitForLink(owner.email, /reset-password/));
}

async function signInToReports(page: Page, email: string, password: string): Promise<void> {
  await page.goto(`${SERVER_URL}/reports`);
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password").fill(password);
  await submitForm(page, "Sign in");
}

export const PUBLIC_PAGES: Record<string, PageOpener> = {
  estimate: openEstimate,
  "estimate-options": (page, owner) =>
    openEstimate(page, owner, { lineItems: [...LINE_ITEMS, OPTIONAL_LINE], depositPct: "25" }),
  "estimate-long-values": async (page, owner) => {
    const customer = await owner.createCustomer({ name: LONG_NAME });
    await openEstimate(page, owner, { customerId: customer.id, lineItems: LARGE_LINE_ITEMS });
  },
  "estimate-decline-dialog": async (page, owner) => {
    await openEstimate(page, owner);
    await page.getByRole("button", { name: "Decline" }).click();
  },
  "estimate-declined": async (page, owner) => {
    await PUBLIC_PAGES["estimate-decline-dialog"](page, owner);
    await submitForm(page, "Yes, decline");
  },
  "estimate-approved": async (page, owner) => {
    await approveEstimate(owner, await openEstimate(page, owner));
    await page.reload();
  },
  "estimate-deposit-due": async (page, owner) => {
    await connectCardAccount(owner);
    await approveEstimate(owner, await openEstimate(page, owner, { depositPct: "25" }));
    await page.reload();
  },
  "estimate-expired": async (page) => {
    const demoOwner = await signInDemoUser("owner");
    const [{ id }] = (await demoOwner.get("/estimates?filter=expired")).items;
    await page.goto((await demoOwner.get(`/estimates/${id}`)).publicUrl);
  },
  invoice: openInvoice,
  "invoice-no-cards": async (page, owner) => {
    await owner.put("/payment-settings", { paymentInstructions: "Mail a check to 64 Foundry Street." });
    await page.goto((await owner.createSentInvoice()).publicUrl);
  },
  "invoice-overdue": async (page) => {
    const { items } = await (await signInDemoUser("owner")).get("/invoices?filter=overdue");
    await page.goto(items[0].publicUrl);
  },
  "invoice-card-declined": async (page, owner) => {
    await openInvoice(page, owner);
    await submitTestCard(page, "Declines");
    await expect(page.getByText("Your card was declined")).toBeVisible();
  },
  "invoice-confirming": async (page, owner) => {
    const invoice = await openInvoice(page, owner);
    await startPendingCharge(owner, invoice, invoice.totalMinor);
    // Without an answer to its polling, the page keeps this state after the gateway confirms.
    await page.route(invoice.publicUrl, (route, request) => request.isNavigationRequest() && route.fallback());
    await page.reload();
  },
  "invoice-paid": async (page, owner) => {
    const { id, totalMinor } = await openInvoice(page, owner);
    await recordCashPayment(owner, id, totalMinor);
    await page.reload();
  },
  "invoice-void": async (page, owner) => {
    await owner.post(`/invoices/${(await openInvoice(page, owner)).id}/void`, {});
    await page.reload();
  },
  receipt: async (page, owner) => {
    const invoice = await owner.createSentInvoice({ lineItems: LINE_ITEMS });
    await page.goto((await recordCashPayment(owner, invoice.id, 50_000)).receiptUrl);
  },
  "receipt-refunded": async (page, owner) => {
    const payment = await recordCashPayment(owner, (await owner.createSentInvoice()).id, 10_000);
    await owner.post(`/payments/${payment.id}/refund`);
    await page.goto(payment.receiptUrl);
  },
  booking: openBookingForm,
  "booking-error": async (page, owner) => {
    await openBookingForm(page, owner);
    await submitBookingForm(page, "555");
  },
  "booking-sent": async (page, owner) => {
    await openBookingForm(page, owner);
    await submitBookingForm(page);
  },
  "booking-limit": async (page, owner) => {
    await PUBLIC_PAGES["booking-sent"](page, owner);
    for (let count = 0; count < HOURLY_BOOKING_LIMIT; count += 1) {
      await page.getByRole("link", { name: "Send another request" }).click();
      await submitBookingForm(page);
    }
  },
  join: async (page, owner) => {
    const email = generateEmail();
    await owner.post("/invitations", { email, role: "technician" });
    await page.goto(await owner.waitForLink(email, /invited you/));
  },
  "password-reset": openPasswordReset,
  "password-changed": async (page, owner) => {
    await openPasswordReset(page, owner);
    await page.getByLabel("New password").fill("another long password");
    await submitForm(page, "Save password");
  },
  "reports-sign-in": (page) => page.goto(`${SERVER_URL}/reports`),
  "reports-sign-in-error": (page, owner) => signInToReports(page, owner.email, "wrong password"),
  reports: (page) => signInToReports(page, "owner@example.com", DEMO_PASSWORD),
  "reports-empty": (page, owner) => signInToReports(page, owner.email, TEST_PASSWORD),
  "error-not-found": (page) => page.goto(`${SERVER_URL}/e/unknown`),
  "error-too-many-requests": (page) => page.goto(`${SERVER_URL}/dev/errors/429`),
  "error-server": (page) => page.goto(`${SERVER_URL}/dev/errors/500`),
  "error-too-large": async (page, owner) => {
    await openBookingForm(page, owner);
    await page.route(page.url(), (route) => route.continue({ postData: `name=${"x".repeat(2 ** 20)}` }));
    await submitBookingForm(page);
  },
};
