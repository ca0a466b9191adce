// The server's pytest suite runs the same cases against its own implementation.
import { canTransitionJob } from "@/lib/domain/jobStatus";
import { calculateTotals } from "@/lib/domain/totals";

import cases from "../../../test-cases/domain.json";

test.each(cases.totals)("calculateTotals $name", ({ lines, discountMinor, taxRatePct, expected }) => {
  const pricedLines = lines.map(([qty, unitPriceMinor, taxable]) => ({ qty, unitPriceMinor, taxable }));

  expect(calculateTotals(pricedLines, discountMinor, taxRatePct)).toEqual(expected);
});

test.each(Object.entries(cases.jobTransitions))("a job that is %s can become %j", (fromStatus, expected) => {
  const statuses = Object.keys(cases.jobTransitions);

  expect(statuses.filter((status) => canTransitionJob(fromStatus, status))).toEqual(expected);
});
