// Arranges data through the API, for the Jest and Playwright suites alike.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import axios from "axios";

export const TEST_PASSWORD = "correct horse battery";
export const DEMO_PASSWORD = "dayrig-demo";
const MESSAGE_TIMEOUT_MS = 30_000;

// A separate instance is unaffected by the network faults that tests inject into the app's.
const http = axios.create({ adapter: "http", proxy: false, validateStatus: null });

type Fields = Record<string, unknown>;

export function buildLine(unitPriceMinor = 10_000, fields: Fields = {}) {
  return { description: "Leak repair", qty: "1", unitPriceMinor, taxable: false, ...fields };
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** An address in the documentation range, so that simulated users do not share one per-IP rate limit. */
export function generateIpAddress(): string {
  return `2001:db8::${randomUUID().split("-").slice(1, 4).join(":")}`;
}

/** One signed-in user. Paths start at `/api/v1`, and an error status throws. */
export class TestUser {
  private readonly ipAddress = generateIpAddress();

  constructor(
    readonly serverUrl: string,
    readonly email: string,
    public token = "",
  ) {}

  static async signIn(serverUrl: string, email: string, password: string): Promise<TestUser> {
    const user = new TestUser(serverUrl, email);
    user.token = (await user.post("/auth/sign-in", { email, password })).token;
    return user;
  }

  static async signUp(serverUrl: string, name = "Dana Owner"): Promise<TestUser> {
    const user = new TestUser(serverUrl, generateEmail());
    user.token = (await user.post("/auth/sign-up", { email: user.email, password: TEST_PASSWORD, name })).token;
    return user;
  }

  /** The owner of a new, empty business. */
  static async createOwner(serverUrl: string, fields: Fields = {}): Promise<TestUser> {
    const owner = await TestUser.signUp(serverUrl);
    const profile = { name: "Example Plumbing", currency: "USD", country: "US", timeZone: "America/New_York" };
    await owner.post("/business", { ...profile, taxRatePct: "10", ...fields });
    return owner;
  }

  async request(method: string, path: string, data?: unknown) {
    const response = await http.request({
      method,
      url: `${this.serverUrl}/api/v1${path}`,
      data,
      headers: { Authorization: this.token && `Bearer ${this.token}`, "X-Forwarded-For": this.ipAddress },
    });
    if (response.status >= 400) throw new Error(`${method} ${path} returned ${JSON.stringify(response.data)}`);
    return response.data;
  }

  get = (path: string) => this.request("GET", path);
  post = (path: string, body?: unknown) => this.request("POST", path, body);
  put = (path: string, body?: unknown) => this.request("PUT", path, body);

  async getMemberId(): Promise<string> {
    return (await this.get("/me")).member.id;
  }

  /** What the fake senders have delivered to a phone number, e-mail address or push token, newest first. */
  async listSentMessages(to: string): Promise<{ subject: string; body: string; html: string }[]> {
    return (await http.get(`${this.serverUrl}/dev/messages.json`, { params: { to } })).data;
  }

  /** Invites a new user to this admin's business, and accepts as that user. */
  async addStaff(role: "admin" | "dispatcher" | "technician", name = "Sam Staff"): Promise<TestUser> {
    const user = new TestUser(this.serverUrl, generateEmail());
    await this.post("/invitations", { email: user.email, role });
    const code = (await this.waitForLink(user.email, /invited you/)).split("/").at(-1);
    user.token = (await user.post("/auth/join", { code, name, password: TEST_PASSWORD })).token;
    return user;
  }

  /** Waits for a message to `recipient` that matches `pattern`, and returns the link in it. */
  async waitForLink(recipient: string, pattern: RegExp): Promise<string> {
    const deadline = Date.now() + MESSAGE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const message = (await this.listSentMessages(recipient)).find(({ body }) => pattern.test(body));
      const link = message?.body.match(/http\S+/)?.[0];
      if (link) return link;
      await sleep(100);
    }
    throw new Error(`No message to ${recipient} matched ${pattern} within ${MESSAGE_TIMEOUT_MS} ms.`);
  }

  createCustomer(fields: Fields = {}) {
    const contact = { name: "Maple Street Bakery", phone: "+12025550143", email: generateEmail() };
    return this.post("/customers", { ...contact, addresses: [{ line: "418 Maple Street" }], ...fields });
  }

  /** Creates an estimate, job or invoice of 100.00, for a new customer unless `fields` names one. */
  private async createPricedRecord(path: string, fields: Fields) {
    const customerId = fields.customerId ?? (await this.createCustomer()).id;
    return this.post(path, { customerId, lineItems: [buildLine()], ...fields });
  }

  createEstimate = (fields: Fields = {}) => this.createPricedRecord("/estimates", fields);
  createInvoice = (fields: Fields = {}) => this.createPricedRecord("/invoices", fields);
  createJob = (fields: Fields = {}) => this.createPricedRecord("/jobs", { title: "Leak repair", ...fields });

  async createSentEstimate(fields: Fields = {}) {
    return this.post(`/estimates/${(await this.createEstimate(fields)).id}/send`, { channel: "email" });
  }

  async createSentInvoice(fields: Fields = {}) {
    return this.post(`/invoices/${(await this.createInvoice(fields)).id}/send`, { channel: "email" });
  }
}
