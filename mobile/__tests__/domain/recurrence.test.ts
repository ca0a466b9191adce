import { describeRecurrence } from "@/components/jobForm/describeRecurrence";
import { createRule, listMonthlyRules, moveRule } from "@/lib/domain/recurrence";

const TUESDAY = "2036-01-15";
const WEEKLY_RULE = createRule(TUESDAY, "weekly");

test.each([
  [{}, "Every week on Tue"],
  [{ interval: 2, weekdays: [1, 4], status: "paused" }, "Every 2 weeks on Mon, Thu · paused"],
  [{ weekdays: [1, 2, 3, 4, 5, 6, 7], occurrenceCount: 10 }, "Every day · 10 visits"],
  [{ frequency: "monthly_by_date", untilDate: "2036-06-30" }, "Every month on the 15th · until Jun 30, 2036"],
  [{ frequency: "monthly_by_weekday", interval: 3 }, "Every 3 months on the third Tuesday"],
])("%j reads as %s", (fields, expected) => {
  expect(describeRecurrence({ ...WEEKLY_RULE, ...fields })).toBe(expected);
});

test.each([
  ["2036-01-22", [4]],
  ["2036-01-25", [4, -1]],
  ["2036-01-29", [-1]],
])("%s can repeat in weeks %j of the month", (date, expected) => {
  const weekdayRules = listMonthlyRules(date).filter(({ frequency }) => frequency === "monthly_by_weekday");

  expect(weekdayRules.map(({ weekOfMonth }) => weekOfMonth)).toEqual(expected);
});

test("a rule with one weekday follows the job to another day", () => {
  expect(moveRule(WEEKLY_RULE, "2036-01-17").weekdays).toEqual([4]);
});

test("a rule with several weekdays keeps them when the job moves", () => {
  expect(moveRule({ ...WEEKLY_RULE, weekdays: [2, 5] }, "2036-01-17").weekdays).toEqual([2, 5]);
});
