import { screen, waitFor } from "@testing-library/react-native";

import { PermissionDeniedError } from "@/lib/device/permissions";

import { approveEstimate, connectCardAccount, createCompletedJob, startPendingCharge } from "../../../dev/testBilling";
import { SCHEDULE_PATH, toStart } from "../../../dev/testSchedule";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";
import { createOwnJob } from "../support/jobs";
import { drawSignature } from "../support/signatures";

async function openJob(fields = {}, arrange = async (_owner, _job) => undefined) {
  const owner = await createOwner();
  const job = await createOwnJob(owner, fields);
  await arrange(owner, job);
  const device = await renderApp({ user: owner, path: `/jobs/${job.id}` });
  const expectSavedJob = (expected) =>
    waitFor(async () => expect(await owner.get(`/jobs/${job.id}`)).toMatchObject(expected));
  return { owner, device, expectSavedJob };
}

function openStartedJob() {
  return openJob({}, (owner, job) => owner.post(`/jobs/${job.id}/status`, { status: "in_progress" }));
}

test("an unscheduled job offers Schedule, Start and Create invoice", async () => {
  await openJob({ assigneeId: null, start: null });

  for (const label of ["Schedule", "Start", "Create invoice"]) expect(await findControl(label)).toBeEnabled();
});

test("Start and then Complete finish a scheduled job", async () => {
  const { expectSavedJob } = await openJob();

  await tap("Start");
  await tap("Complete");

  await expectSavedJob({ status: "completed" });
});

describe("a job completed before its booked day", () => {
  async function openAfterEarlyCompletion(getPath) {
    const owner = await createOwner();
    const job = await createCompletedJob(owner, { assigneeId: await owner.getMemberId(), start: toStart("09:00") });
    await renderApp({ user: owner, path: getPath(job) });
  }

  test("shows when it was completed", async () => {
    await openAfterEarlyCompletion((job) => `/jobs/${job.id}`);

    expect(await screen.findByText(/^Completed: Today, /)).toBeOnTheScreen();
  });

  test("shows its completion date on the booked day", async () => {
    await openAfterEarlyCompletion(() => SCHEDULE_PATH);

    await tap("List", "radio");

    expect(await screen.findByText(/^Done \w+ \d+$/)).toBeOnTheScreen();
  });
});

test("the chosen arrival time is in the text", async () => {
  const { expectSavedJob } = await openJob();

  await tap("Text an arrival time");
  await tap("In about 20 min", "radio");

  await expectSavedJob({ messages: [{ body: expect.stringContaining("20 min") }] });
});

test("typed notes are saved", async () => {
  const { expectSavedJob } = await openJob();

  await tap("Add notes");
  await fillField("Notes", "Valve was seized.");
  await tap("Done");

  await expectSavedJob({ notes: "Valve was seized." });
});

test("an invoiced job does not offer Edit items", async () => {
  await openJob({}, (owner, job) => owner.post(`/jobs/${job.id}/invoice`));

  await screen.findByText(/To change items, edit the invoice/);

  expect(screen.queryByText("Edit items")).toBeNull();
});

test("a job with a paid deposit still offers Edit items", async () => {
  const owner = await createOwner();
  const { id, jobId } = await approveEstimate(owner, await owner.createEstimate({ depositPct: "25" }));
  await owner.post(`/estimates/${id}/deposit-payments`, { method: "cash", amountMinor: 2_500 });

  await renderApp({ user: owner, path: `/jobs/${jobId}` });

  expect(await findControl("Edit items")).toBeEnabled();
});

test("an item added to a recurring job can be passed on to later visits", async () => {
  const { owner } = await openJob({ recurrence: { frequency: "weekly", occurrenceCount: 2 } }, (user) =>
    user.post("/catalog-items", { name: "Filter", unitPriceMinor: 500, taxable: false }),
  );
  await tap("Edit items");
  await tap("Add Filter");
  await tap("Save");

  await tap("This and later");

  await waitFor(async () =>
    expect((await owner.get("/jobs")).items.map((job) => job.totalMinor)).toEqual([10_500, 10_500]),
  );
});

test("a job without items offers Add items instead of an empty invoice", async () => {
  await openJob({ assigneeId: null, start: null, lineItems: [] });

  await findControl("Add items");

  expect(screen.queryByText("Create invoice")).toBeNull();
});

test("cancelling an invoiced job warns that its invoice remains", async () => {
  await openJob({}, (owner, job) => owner.post(`/jobs/${job.id}/invoice`));

  await tap("More actions");
  await tap("Cancel job", "menuitem");

  expect(await screen.findByText(/Its invoice and any deposit stay/)).toBeOnTheScreen();
});

test("a paused recurrence resumes from its job's banner", async () => {
  const { expectSavedJob } = await openJob({ recurrence: { frequency: "weekly", occurrenceCount: 2 } }, (owner, job) =>
    owner.post(`/jobs/${job.id}/recurrence/pause`),
  );

  await tap("Resume");

  await expectSavedJob({ recurrence: { status: "active" } });
});

test("a job warns of its invoice's pending card payment", async () => {
  await openJob({}, async (owner, job) => {
    await connectCardAccount(owner);
    await startPendingCharge(owner, await owner.post(`/jobs/${job.id}/invoice`), 10_000);
  });

  expect(await screen.findByText(/is being confirmed/)).toBeOnTheScreen();
});

test("a photo from the camera is added to the job", async () => {
  const { expectSavedJob } = await openJob();
  await tap("Add photo");
  await tap("Take photo", "menuitem");
  await waitFor(async () => expect(await findControl("Take photo")).toBeEnabled());

  await tap("Take photo");

  await expectSavedJob({ photos: [expect.anything()] });
});

test("a denied camera points to system settings", async () => {
  const { device } = await openJob();
  device.camera.requestPermission.mockRejectedValue(new PermissionDeniedError("camera"));

  await tap("Add photo");
  await tap("Take photo", "menuitem");
  await tap("Open settings");

  await waitFor(() => expect(device.system.openSettings).toHaveBeenCalled());
});

test("a drawn signature is saved with the signer's name", async () => {
  const { expectSavedJob } = await openStartedJob();
  await drawSignature();
  await fillField("Signer name", "Pat Baker");

  await tap("Save");

  await expectSavedJob({ signatures: [{ signerName: "Pat Baker", strokes: [expect.arrayContaining([[20, 440]])] }] });
});

test("a cleared pad is refused with a message", async () => {
  await openStartedJob();
  await drawSignature();

  await tap("Clear");
  await tap("Save");

  expect(await screen.findByText("Sign in the box before saving.")).toBeOnTheScreen();
});

test("leaving a drawn signature asks first", async () => {
  await openStartedJob();
  await drawSignature();

  await tap("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
