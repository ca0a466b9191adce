import { screen, waitFor } from "@testing-library/react-native";

import { bookJob, TEST_DATE, toStart } from "../../../dev/testSchedule";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";

let owner;

beforeEach(async () => {
  owner = await createOwner();
});

async function openNewJob() {
  const customer = await owner.createCustomer();
  await renderApp({ user: owner, path: `/jobs/new?customerId=${customer.id}&start=${toStart("09:30")}` });
}

async function saveNewJob() {
  await tap("Save job");
  await screen.findByText("Job added");
  return (await owner.get(`/jobs?fromDate=${TEST_DATE}&toDate=${TEST_DATE}`)).items[0];
}

async function openCustomRepeat() {
  await openNewJob();
  await tap(/^Repeat:/);
  await tap(/^Custom/, "radio");
}

test("a job with no title takes the name of its first item", async () => {
  await owner.post("/catalog-items", { name: "Lawn mowing", unitPriceMinor: 4_500, taxable: false });
  await openNewJob();

  await tap(/Lawn mowing/);

  expect(await saveNewJob()).toMatchObject({ title: "Lawn mowing", totalMinor: 4_500 });
});

test("declining an overlap keeps the form open with the reason under the time", async () => {
  await bookJob(owner, "Corner Cafe", "09:00");
  await openNewJob();
  await tap("Save job");
  await screen.findByText("This overlaps another job");

  await tap("Cancel");

  expect(await screen.findByText("That time overlaps another job.")).toBeOnTheScreen();
});

test("a repeat preset follows a change of date", async () => {
  await openNewJob();
  await tap(/^Repeat:/);
  await tap("Every 2 weeks on Tue", "radio");

  await tap(/^Date:/);
  await fillField("Date picker", "2036-01-17T12:00");

  expect(await findControl("Repeat: Every 2 weeks on Thu")).toBeOnTheScreen();
});

test("a custom repeat saves its interval, days and ending", async () => {
  await openCustomRepeat();

  await fillField("Every how many weeks", "3");
  await tap("Friday", "checkbox");
  await tap("After…", "radio");
  await fillField("Number of visits", "6");
  await tap("Done");
  await findControl(/^Repeat: Every 3 weeks/);

  expect((await saveNewJob()).recurrence).toMatchObject({ interval: 3, weekdays: [2, 5], occurrenceCount: 6 });
});

test("a weekly repeat needs a day", async () => {
  await openCustomRepeat();

  await tap("Tuesday", "checkbox");
  await tap("Done");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
});

test("a started job can change its duration", async () => {
  const job = await bookJob(owner, "Corner Cafe", "09:00");
  await owner.post(`/jobs/${job.id}/status`, { status: "in_progress" });
  await renderApp({ user: owner, path: `/jobs/${job.id}/edit` });

  await tap(/^How long:/);
  await tap("2 h", "radio");
  await tap("Save job");

  await waitFor(async () => expect((await owner.get(`/jobs/${job.id}`)).durationMin).toBe(120));
});

test("the jobs list opens on the filter in its address", async () => {
  await bookJob(owner, "Corner Cafe", "09:00");
  await bookJob(owner, "Union Garage", null);

  await renderApp({ user: owner, path: "/jobs?filter=unscheduled" });

  expect(await screen.findByText("Union Garage")).toBeOnTheScreen();
  expect(screen.queryByText("Corner Cafe")).not.toBeOnTheScreen();
});

test("the jobs list shows scheduled jobs in start order", async () => {
  await bookJob(owner, "Corner Cafe", "09:00");
  await bookJob(owner, "Union Garage", "11:00");

  await renderApp({ user: owner, path: "/jobs?filter=scheduled" });

  expect((await screen.findAllByText(/Corner Cafe|Union Garage/))[0]).toHaveTextContent("Corner Cafe");
});

test("moving a day offers to call a customer who got no message", async () => {
  const customer = await owner.createCustomer({ name: "Corner Cafe", messagesOptedOut: true });
  await owner.createJob({ customerId: customer.id, start: toStart("09:00"), assigneeId: await owner.getMemberId() });
  const device = await renderApp({ user: owner, path: `/jobs/move-day?date=${TEST_DATE}` });
  await tap(/Tell the customers/, "switch");
  await tap("Move 1 job");

  await tap("Call Corner Cafe");

  expect(device.system.openUrl).toHaveBeenCalledWith(`tel:${customer.phone}`);
});

test("an office member must choose who does a scheduled job", async () => {
  const customer = await owner.createCustomer();
  await renderApp({ user: await owner.addStaff("dispatcher"), path: `/jobs/new?customerId=${customer.id}` });

  await tap("Save job");

  expect(await screen.findByText("Choose who does it.")).toBeOnTheScreen();
});

test("a technician may not open the job form", async () => {
  await renderApp({ user: await owner.addStaff("technician"), path: "/jobs/new" });

  expect(await screen.findByText("Not allowed")).toBeOnTheScreen();
});
