// Arranges scheduled jobs, for the Jest and Playwright suites alike.
import type { TestUser } from "./testApi";

/** A Tuesday, on which a test business in New York is five hours behind UTC. */
export const TEST_DATE = "2036-01-15";
export const SCHEDULE_PATH = `/schedule?date=${TEST_DATE}`;

/** The timestamp, as the API writes it, of a winter wall-clock time in New York. */
export function toStart(time: string, date = TEST_DATE): string {
  return new Date(`${date}T${time}-05:00`).toISOString().replace(".000", "");
}

/** Creates a one-hour job for a new customer, assigned to `owner`. A null `time` leaves it unscheduled. */
export async function bookJob(owner: TestUser, customerName: string, time: string | null, fields = {}) {
  const customer = await owner.createCustomer({ name: customerName });
  const slot = time ? { start: toStart(time), assigneeId: await owner.getMemberId() } : {};
  return owner.createJob({ customerId: customer.id, addressId: customer.addresses[0].id, ...slot, ...fields });
}

/** Spreads `jobCount` jobs for `owner` over the week of `TEST_DATE`, 25 minutes apart from 03:00. */
export async function bookWeekOfJobs(owner: TestUser, jobCount: number): Promise<void> {
  const fields = { customerId: (await owner.createCustomer()).id, assigneeId: await owner.getMemberId() };
  const firstStartMs = Date.parse(toStart("03:00", "2036-01-14"));
  for (let index = 0; index < jobCount; index += 1) {
    const offsetMinutes = (index % 7) * 24 * 60 + Math.floor(index / 7) * 25;
    const start = new Date(firstStartMs + offsetMinutes * 60_000);
    await owner.createJob({ ...fields, start, lineItems: [], confirmOverlap: true });
  }
}
