import axios from "axios";

import { generateIpAddress, type TestUser } from "./testApi";

const http = axios.create({ adapter: "http", proxy: false });

/** Submits the public booking form of `owner`'s business, and returns the stored request. */
export async function submitBookingRequest(owner: TestUser, fields: Record<string, string> = {}) {
  const { url } = await owner.get("/booking-link");
  const form = {
    name: "Nina Patel",
    phone: "202-555-0162",
    address: "205 Willow Avenue",
    serviceText: "No hot water",
    ...fields,
  };
  // The form is limited per visitor, so each request names its own, as a reverse proxy does.
  const headers = {
    "Content-Type": "application/x-www-form-urlencoded",
    "X-Forwarded-For": generateIpAddress(),
  };
  await http.post(url, form, { headers });
  return (await owner.get("/bookings")).items[0];
}
