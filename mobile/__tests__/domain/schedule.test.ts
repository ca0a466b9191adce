import fc from "fast-check";

import { getWeekRange, isCalendarDate, toTimestamp, toZonedDay } from "@/lib/domain/dates";
import { assignLanes, findFreeMinute, listSegments, rescheduleInOrder } from "@/lib/domain/schedule";

const TIME_ZONE = "America/New_York";
const DAY = toZonedDay("2036-01-15", TIME_ZONE);
const SHORT_DAY = toZonedDay("2036-03-09", TIME_ZONE);
const LONG_DAY = toZonedDay("2036-11-02", TIME_ZONE);

const buildJob = (time, durationMin = 60, day = DAY) => ({
  start: toTimestamp(day.date, time, TIME_ZONE),
  durationMin,
});
const listLanes = (jobs) => assignLanes(listSegments(jobs, DAY)).map((block) => [block.laneIndex, block.laneCount]);

test("a week runs from Monday to Sunday", () => {
  expect(getWeekRange("2036-01-20")).toEqual({ fromDate: "2036-01-14", toDate: "2036-01-20" });
});

test.each(["2036-02-30", "2036", "tomorrow", undefined])("%s is not a calendar date", (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test.each([
  [23, SHORT_DAY],
  [25, LONG_DAY],
])("a job stays at its wall-clock time on a %i-hour day", (hourCount, day) => {
  expect(day.endMs - day.startMs).toBe(hourCount * 3_600_000);
  expect(listSegments([buildJob("09:00", 60, day)], day)).toMatchObject([{ startMinute: 540, endMinute: 600 }]);
});

test("a job across the skipped hour counts only the time that passes", () => {
  expect(listSegments([buildJob("01:00", 120, SHORT_DAY)], SHORT_DAY)).toMatchObject([
    { startMinute: 60, endMinute: 240, elapsedMinutes: 120 },
  ]);
});

test("a job in the last hour of a 25-hour day belongs to that day", () => {
  expect(listSegments([buildJob("23:15", 30, LONG_DAY)], LONG_DAY)).toMatchObject([{ startMinute: 1395 }]);
});

test("a job that ends in the repeated hour keeps a visible height", () => {
  const [block] = assignLanes(listSegments([{ start: "2036-11-02T01:30-04:00", durationMin: 45 }], LONG_DAY));

  expect(block.bottomMinute - block.startMinute).toBe(30);
});

test("a job past midnight is split between its two days", () => {
  const jobs = [buildJob("22:00", 180)];

  const segments = [DAY, toZonedDay("2036-01-16", TIME_ZONE)].flatMap((day) => listSegments(jobs, day));

  expect(segments).toMatchObject([
    { startMinute: 1320, endMinute: 1440, elapsedMinutes: 120, isContinuation: false },
    { startMinute: 0, endMinute: 60, elapsedMinutes: 60, isContinuation: true },
  ]);
});

test("a job that ends at midnight is absent from the next day", () => {
  expect(listSegments([buildJob("23:00")], toZonedDay("2036-01-16", TIME_ZONE))).toEqual([]);
});

test("only overlapping jobs share the width", () => {
  expect(listLanes([buildJob("09:00"), buildJob("09:30"), buildJob("10:30")])).toEqual([
    [0, 2],
    [1, 2],
    [0, 1],
  ]);
});

test("no block covers another", () => {
  const job = fc.record({
    start: fc.nat(1439).map((minute) => new Date(DAY.startMs + minute * 60_000).toISOString()),
    durationMin: fc.integer({ min: 1, max: 300 }),
  });
  const areDisjoint = (first, later) =>
    first.bottomMinute <= later.startMinute ||
    (first.laneCount === later.laneCount && first.laneIndex !== later.laneIndex);

  fc.assert(
    fc.property(fc.array(job, { maxLength: 20 }), (jobs) => {
      const blocks = assignLanes(listSegments(jobs, DAY));
      return blocks.every((block, index) => blocks.slice(index + 1).every((later) => areDisjoint(block, later)));
    }),
    { seed: 1 },
  );
});

test("the first free time skips a gap that is too short", () => {
  const segments = listSegments([buildJob("09:00"), buildJob("10:30", 50)], DAY);

  expect(findFreeMinute(segments, 9 * 60, 60)).toBe(11 * 60 + 30);
});

test("reordering keeps the first start and the gaps", () => {
  const [first, second, third] = [buildJob("09:00", 60), buildJob("10:30", 120), buildJob("14:00", 30)];

  expect(rescheduleInOrder([second, first, third])).toEqual([buildJob("09:00", 120), buildJob("11:30", 60), third]);
});
