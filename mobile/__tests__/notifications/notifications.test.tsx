import { screen, waitFor } from "@testing-library/react-native";

import { createOwner, findControl, renderApp, tap } from "../support/app";
import { createFakeDevice } from "../support/fakeDevice";
import { createFakePush } from "../support/fakes/push";
import { interceptRequests } from "../support/faults";
import { waitForPrefetch } from "../support/offline";

async function createTeam() {
  const owner = await createOwner();
  const technician = await owner.addStaff("technician");
  const assigneeId = await technician.getMemberId();
  return { technician, assignJob: () => owner.createJob({ assigneeId, start: new Date().toISOString() }) };
}

test("the bell counts a new assignment live while push is denied", async () => {
  const { technician, assignJob } = await createTeam();
  await renderApp({ user: technician });
  await waitForPrefetch();

  await assignJob();

  expect(await findControl("Notifications, 1 unread")).toBeOnTheScreen();
});

test("opening a notification shows its job and marks it read", async () => {
  const { technician, assignJob } = await createTeam();
  await assignJob();
  await renderApp({ user: technician, path: "/notifications" });

  await tap(/Leak repair/);

  await findControl("Start");
  await waitFor(async () => expect(await technician.get("/notifications/unread-count")).toEqual({ unreadCount: 0 }));
});

test("an assignment is pushed to a phone that allowed it", async () => {
  const { technician, assignJob } = await createTeam();
  const push = createFakePush({ answer: "granted" });
  const answeredUrls = [];
  interceptRequests((request, forward) => forward().finally(() => answeredUrls.push(request.url)));
  await renderApp({ user: technician, device: createFakeDevice({ push }) });
  await waitFor(() => expect(answeredUrls).toContain("/api/v1/me/push-token"));

  await assignJob();

  await waitFor(async () => expect(await technician.listSentMessages(push.token)).toHaveLength(1));
});

test("the permission is not requested from a server without push", async () => {
  interceptRequests(async (_request, forward) => {
    const response = await forward();
    return { ...response, data: response.data.replace('"push":true', '"push":false') };
  });

  const device = await renderApp({ user: await createOwner() });
  await waitForPrefetch();

  expect(device.push.requestPermission).not.toHaveBeenCalled();
});

test("a tapped push opens its job from a cold start", async () => {
  const owner = await createOwner();
  const job = await owner.createJob();
  const device = await renderApp({ user: owner });
  await waitForPrefetch();
  device.push = createFakePush({ launchData: { targetType: "job", targetId: job.id } });

  await renderApp({ device });

  expect(await findControl("Add notes")).toBeOnTheScreen();
});

test("a tapped push with an unknown target opens the list", async () => {
  const device = await renderApp({ user: await createOwner() });
  await waitForPrefetch();

  device.push.tapNotification({ targetType: "unknown" });

  expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
});

test("an open sheet does not cover the screen that a tapped push opens", async () => {
  const device = await renderApp({ user: await createOwner() });
  await tap("Add");
  await findControl(/Quick sale/, "menuitem");

  device.push.tapNotification({});

  expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
  expect(screen.queryByRole("menuitem")).not.toBeOnTheScreen();
});
