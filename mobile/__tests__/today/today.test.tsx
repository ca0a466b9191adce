import { screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { addCalendarDays, getToday, toTimestamp } from "@/lib/domain/dates";

import { TestUser } from "../../../dev/testApi";
import { createCompletedJob, createStartedJob } from "../../../dev/testBilling";
import { createOwner, fillField, findControl, renderApp, SERVER_URL, tap } from "../support/app";
import { interceptRequests } from "../support/faults";
import { createOwnJob } from "../support/jobs";
import { waitForPrefetch } from "../support/offline";

async function openTodayWithJob(customerFields = {}) {
  const owner = await createOwner();
  const job = await createOwnJob(owner, { customerId: (await owner.createCustomer(customerFields)).id });
  return { owner, job, device: await renderApp({ user: owner }) };
}

test("after business setup Today shows No jobs today", async () => {
  await renderApp({ user: await TestUser.signUp(SERVER_URL) });
  await fillField("Business name", "Example Plumbing");

  await tap("Start using Dayrig");

  expect(await screen.findByText("No jobs today")).toBeOnTheScreen();
});

test("a technician's On my way logs a sent text and sets the job en route", async () => {
  const owner = await createOwner();
  const technician = await owner.addStaff("technician");
  const job = await createOwnJob(owner, { assigneeId: await technician.getMemberId() });
  await renderApp({ user: technician });

  await tap("On my way");

  expect(await screen.findByText("On the way")).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await owner.get(`/jobs/${job.id}`)).messages).toContainEqual(
      expect.objectContaining({ event: "en_route", channel: "sms", status: "sent" }),
    ),
  );
});

describe("a job booked for a later day", () => {
  async function openTodayAfter(createJob) {
    const owner = await createOwner();
    const start = toTimestamp(addCalendarDays(getToday("America/New_York"), 2), "09:00", "America/New_York");
    await createJob(owner, { assigneeId: await owner.getMemberId(), start });
    await renderApp({ user: owner });
  }

  test("is the current job once it is started", async () => {
    await openTodayAfter(createStartedJob);

    expect(await screen.findByText("Current job")).toBeOnTheScreen();
  });

  test("counts as done today once it is completed", async () => {
    await openTodayAfter(createCompletedJob);

    expect(await screen.findByText(/1 done/)).toBeOnTheScreen();
  });
});

test("On my way says so when the customer has no phone", async () => {
  await openTodayWithJob({ phone: null });

  await tap("On my way");

  expect(await screen.findByText(/has no phone number to text/)).toBeOnTheScreen();
});

test("On my way needs a connection", async () => {
  const { device } = await openTodayWithJob();
  await findControl("On my way");

  device.setOnline(false);

  await screen.findByText("Needs connection");
  expect(await findControl("On my way")).toBeDisabled();
});

test("Navigate hands the address to the maps app", async () => {
  const { device } = await openTodayWithJob();

  await tap("Navigate");

  expect(device.system.openDirections).toHaveBeenCalledWith("418 Maple Street");
});

test("a technician's add menu holds only Quick sale and New estimate", async () => {
  await renderApp({ user: await (await createOwner()).addStaff("technician") });

  await tap("Add");

  await findControl(/Quick sale/, "menuitem");
  await findControl("New estimate", "menuitem");
  expect(screen.getAllByRole("menuitem")).toHaveLength(2);
});

test("Today moves to the next day at the business's midnight", async () => {
  const timeZone = "Asia/Tokyo";
  const owner = await createOwner({ timeZone });
  const tomorrow = addCalendarDays(getToday(timeZone), 1);
  await createOwnJob(owner, { start: toTimestamp(tomorrow, "09:00", timeZone) });
  AppState.addEventListener.mockClear();
  await renderApp({ user: owner });
  await screen.findByText("First job tomorrow");

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse(toTimestamp(tomorrow, "00:00", timeZone)));
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener("active");

  expect(await screen.findByText("Next job · in 9 h").finally(() => clock.mockRestore())).toBeOnTheScreen();
});

test("Today renders from the cache before any request is answered", async () => {
  const { device } = await openTodayWithJob({ name: "Harbor Dental" });
  await waitForPrefetch();
  interceptRequests(() => new Promise(() => undefined));

  await renderApp({ device });

  expect(await findControl(/Harbor Dental/)).toBeOnTheScreen();
});

test("a screen reader does not reach the tabs behind an open sheet", async () => {
  await renderApp({ user: await createOwner() });

  await tap("Add");

  await waitFor(() => expect(screen.queryAllByRole("tab")).toHaveLength(0));
});
