import { setImmediate as flushPromises } from "node:timers/promises";

import { QueryObserver } from "@tanstack/react-query";

import { invalidateAllQueries, invalidateTables, queryClient } from "@/lib/api/queryClient";

function observeQuery(meta?) {
  const queryFn = jest.fn(async () => "data");
  new QueryObserver(queryClient, { queryKey: ["test"], queryFn, meta, staleTime: Infinity }).subscribe(() => undefined);
  return queryFn;
}

test.each([
  [["jobs"], 2],
  [["*"], 2],
  [["invoices"], 1],
])("a query on jobs, after a change in %j, has fetched %i times", async (changedTables, expectedCount) => {
  const queryFn = observeQuery({ tables: ["jobs"] });
  await flushPromises();

  invalidateTables(changedTables);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test("changes during a fetch cause one more fetch", async () => {
  const queryFn = observeQuery();

  for (let count = 0; count < 3; count += 1) invalidateTables(["jobs"]);
  await flushPromises();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("neither a write nor a live update refetches a bulk query", async () => {
  const queryFn = observeQuery({ isBulk: true });
  await flushPromises();

  await invalidateAllQueries();
  invalidateTables(["*"]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
