import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { dragJob, getTimelinePoint, getWeekStripPoint, mockDropZones, UNSCHEDULED_POINT } from "./drag";
import { bookJob, bookWeekOfJobs, SCHEDULE_PATH, toStart } from "../../../dev/testSchedule";
import { createOwner, findControl, renderApp, tap } from "../support/app";

const mockOnRender = jest.fn();
jest.mock("@/components/schedule/ScheduleScreen", () => {
  const { Profiler } = jest.requireActual("react");
  const { ScheduleScreen } = jest.requireActual("@/components/schedule/ScheduleScreen");
  return {
    ScheduleScreen: (props) => (
      <Profiler id="schedule" onRender={mockOnRender}>
        <ScheduleScreen {...props} />
      </Profiler>
    ),
  };
});

let owner;
let job;

beforeEach(async () => {
  mockDropZones();
  owner = await createOwner();
  job = await bookJob(owner, "Pine Motel", "13:00");
});

async function openSchedule(path = SCHEDULE_PATH) {
  await renderApp({ user: owner, path });
  await screen.findByLabelText(/^Pine Motel/);
}

function waitForSavedJob({ id }, expected) {
  return waitFor(async () => expect(await owner.get(`/jobs/${id}`)).toMatchObject(expected));
}

describe("a job dragged to 9:30 while its assignee has a 9:00–10:00 job", () => {
  beforeEach(async () => {
    await bookJob(owner, "Corner Cafe", "09:00");
    await openSchedule();
    await dragJob(job, getTimelinePoint(9.5));
  });

  test("shows the overlap warning, which names the other job", async () => {
    expect(await screen.findByText("This overlaps another job")).toBeOnTheScreen();
    expect(screen.getByText(/^Corner Cafe .*9:00 AM – 10:00 AM$/)).toBeOnTheScreen();
  });

  test("is shown in its new slot before it is saved", async () => {
    expect(await screen.findByLabelText(/^Pine Motel.* 9:30 AM – 10:30 AM/, { hidden: true })).toBeOnTheScreen();
  });

  test("returns to its slot if the overlap is declined", async () => {
    await screen.findByText("This overlaps another job");

    await tap("Cancel");

    expect(await screen.findByLabelText(/^Pine Motel.* 1:00 PM – 2:00 PM/)).toBeOnTheScreen();
  });
});

test("a drag to another column reassigns the job", async () => {
  const technician = await owner.addStaff("technician");
  await openSchedule();

  await dragJob(job, getTimelinePoint(13, { columnIndex: 1, columnCount: 2 }));

  await waitForSavedJob(job, { assigneeId: await technician.getMemberId(), start: toStart("13:00") });
});

test("a drag onto the week strip changes the day and keeps the time", async () => {
  await openSchedule();

  await dragJob(job, getWeekStripPoint(3));

  await waitForSavedJob(job, { start: toStart("13:00", "2036-01-17") });
});

test("a drag onto the unscheduled jobs unschedules it", async () => {
  await bookJob(owner, "Union Garage", null);
  await openSchedule();
  await screen.findByText("1 unscheduled job");

  await dragJob(job, UNSCHEDULED_POINT);

  await waitForSavedJob(job, { status: "unscheduled", start: null });
});

test("a drag that the system cancels moves nothing", async () => {
  await openSchedule();

  await dragJob(job, getTimelinePoint(8), { finalState: State.CANCELLED });

  expect(screen.getByLabelText(/^Pine Motel.* 1:00 PM – 2:00 PM/)).toBeOnTheScreen();
});

test("a long press without movement opens the job's menu", async () => {
  await openSchedule();

  await dragJob(job, getTimelinePoint(13), { distance: 2 });

  expect(await findControl("Edit or reschedule", "menuitem")).toBeOnTheScreen();
});

test.each([
  [23, "2036-03-09", "2036-03-09T13:00:00Z"],
  [25, "2036-11-02", "2036-11-02T14:00:00Z"],
])("a drag to 9:00 on a %i-hour day saves 9:00 local time", async (_hourCount, date, expectedStart) => {
  await owner.post("/schedule/reschedule", { moves: [{ jobId: job.id, start: toStart("13:00", date) }] });
  await openSchedule(`/schedule?date=${date}`);

  await dragJob(job, getTimelinePoint(9));

  await waitForSavedJob(job, { start: expectedStart });
});

test("a drag causes no render per frame in a week of 300 jobs", async () => {
  const frameCount = 120;
  await bookWeekOfJobs(owner, 299);
  await openSchedule();
  await tap("Week", "radio");
  const { handlers } = getByGestureTestId(`drag-${job.id}`);
  await act(async () => handlers.onStart({ absoluteX: 0, absoluteY: 0, y: 0 }));
  expect(screen.getByTestId("drag-overlay", { hidden: true })).toBeOnTheScreen();
  mockOnRender.mockClear();

  for (let frame = 1; frame <= frameCount; frame += 1) {
    const [x, y] = [frame * 5, frame * 10];
    await act(async () => handlers.onUpdate({ absoluteX: x, absoluteY: y, translationX: x, translationY: y }));
  }

  // The now line's clock and the live connection may each render during the drag.
  expect(mockOnRender.mock.calls.length).toBeLessThan(frameCount / 20);
});

describe("a technician", () => {
  let ownJob;

  beforeEach(async () => {
    const technician = await owner.addStaff("technician");
    ownJob = await bookJob(owner, "Corner Cafe", "09:00", { assigneeId: await technician.getMemberId() });
    await renderApp({ user: technician, path: SCHEDULE_PATH });
    await screen.findByLabelText(/^Corner Cafe/);
  });

  test("sees only their own jobs", () => {
    expect(screen.queryByLabelText(/^Pine Motel|^Add a job|^New job/)).not.toBeOnTheScreen();
  });

  test("cannot drag a job", () => {
    expect(getByGestureTestId(`drag-${ownJob.id}`).config.enabled).toBe(false);
  });
});

test("reordering the list shows the new times without saving them", async () => {
  await bookJob(owner, "Corner Cafe", "09:00", { durationMin: 120 });
  await openSchedule();
  await tap("List", "radio");

  await tap("Actions for Pine Motel");
  await tap("Move earlier", "menuitem");

  expect(await findControl("Was 1:00 PM")).toHaveTextContent(/^9:00 AM10:00 AMPine Motel/);
  expect(await findControl("Was 9:00 AM")).toHaveTextContent(/^12:00 PM2:00 PMCorner Cafe/);
  await waitForSavedJob(job, { start: toStart("13:00") });
});

test("a second reordering removes the first one's Undo", async () => {
  await bookJob(owner, "Corner Cafe", "09:00");
  await openSchedule();
  await tap("List", "radio");
  await tap("Actions for Pine Motel");
  await tap("Move earlier", "menuitem");
  await tap("Save new times");
  await findControl("Undo");

  await tap("Actions for Pine Motel");
  await tap("Move later", "menuitem");

  await findControl("Save new times");
  expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
});
