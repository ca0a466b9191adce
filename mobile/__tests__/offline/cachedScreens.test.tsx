import { screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/lib/api/queryClient";
import { addCalendarDays, getToday, toTimestamp } from "@/lib/domain/dates";

import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";
import { interceptRequests, restoreRequests } from "../support/faults";
import { createOwnJob } from "../support/jobs";
import { startOfflineDay, waitForPrefetch } from "../support/offline";

const TIME_ZONE = "America/New_York";

test("Today opens offline on the next morning with that day's jobs", async () => {
  const owner = await createOwner({ timeZone: TIME_ZONE });
  const tomorrow = addCalendarDays(getToday(TIME_ZONE), 1);
  await createOwnJob(owner, { title: "Boiler service", start: toTimestamp(tomorrow, "09:00", TIME_ZONE) });
  const device = await renderApp({ user: owner });
  await waitForPrefetch();
  device.setOnline(false);
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse(toTimestamp(tomorrow, "08:00", TIME_ZONE)));

  try {
    await renderApp({ device });
    expect(await screen.findByText(/Next job · in 1 h/)).toBeOnTheScreen();
  } finally {
    clock.mockRestore();
  }
});

test("a customer is found and opened offline", async () => {
  await startOfflineDay(() => "/customers");
  await fillField("Search", "nobody");
  await screen.findByText("No matches");

  await fillField("Search", "555-0143");
  await tap(/Maple Street Bakery/);

  expect(await screen.findByText("(202) 555-0143")).toBeOnTheScreen();
});

test("a customer added elsewhere becomes available offline", async () => {
  const owner = await createOwner();
  const device = await renderApp({ user: owner });
  await waitForPrefetch();

  await owner.createCustomer({ name: "Harbor Dental" });
  await waitFor(() => expect(queryClient.getQueryData(["customerDirectory"])).toHaveLength(1));
  device.setOnline(false);
  await renderApp({ device, path: "/customers" });

  expect(await screen.findByText("Harbor Dental")).toBeOnTheScreen();
});

test("the header search finds cached jobs offline", async () => {
  await startOfflineDay(() => "/search");

  await fillField("Search", "leak");

  expect(await findControl(/Leak repair/)).toBeOnTheScreen();
});

test("a slow server shows cached data with progress", async () => {
  const { device } = await startOfflineDay();
  interceptRequests(() => new Promise(() => undefined));
  device.setOnline(true);

  await renderApp({ device });

  expect(await screen.findByLabelText("Updating")).toBeOnTheScreen();
  expect(screen.getByText("Leak repair")).toBeOnTheScreen();
});

test("an unreachable server disables sending until it answers again", async () => {
  const { device } = await startOfflineDay();
  interceptRequests(async () => ({ status: 200, data: "<h1>Wi-Fi</h1>", headers: { "content-type": "text/html" } }));
  device.setOnline(true);
  await screen.findByText("Can't reach Dayrig · Trying again");
  expect(await findControl("On my way")).toHaveTextContent(/Needs connection/);

  restoreRequests();

  await waitFor(async () => expect(await findControl("On my way")).toBeEnabled());
});

describe("a half-written estimate", () => {
  async function startEstimate() {
    const day = await startOfflineDay((job) => `/estimates/new?customerId=${job.customerId}`);
    await tap("Add Call-out fee");
    await screen.findByLabelText("Total $85.00");
    await renderApp({ device: day.device, path: "/estimates/new" });
    return day;
  }

  test("can be saved online after a restart", async () => {
    const { owner, device } = await startEstimate();
    await screen.findByText("Picked up where you left off");
    device.setOnline(true);
    await waitFor(async () => expect(await findControl("Save draft")).toBeEnabled());

    await tap("Save draft");

    await waitFor(async () => expect((await owner.get("/estimates")).items).toMatchObject([{ totalMinor: 8_500 }]));
  });

  test("is kept when the editor is left offline", async () => {
    await startEstimate();

    await tap("Back");
    await screen.findByText(/Kept on this phone/);
    await tap("You're offline");
    await tap("Unsaved estimate");

    expect(await screen.findByLabelText("Total $85.00")).toBeOnTheScreen();
  });

  test("is deleted by Start over", async () => {
    const { device } = await startEstimate();

    await tap("Start over");
    await screen.findByLabelText("Total $0.00");
    await renderApp({ device, path: "/estimates/new" });

    // A new estimate opens behind its customer picker.
    expect(await screen.findByLabelText("Total $0.00", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test("an erased customer leaves the offline directory at once", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner, path: `/customers/${(await owner.createCustomer()).id}`, hasLiveUpdates: false });
  await waitForPrefetch();

  await tap("More actions");
  await tap(/Erase personal details/, "menuitem");
  await tap("Erase");

  await screen.findByText("Personal details erased");
  expect(queryClient.getQueryData(["customerDirectory"])).toEqual([]);
});
