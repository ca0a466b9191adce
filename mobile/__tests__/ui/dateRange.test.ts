import { renderHook } from "@testing-library/react-native";

import { useDateRangeFormatter } from "@/components/reports/useDateRangeFormatter";

jest.mock("@/lib/hooks/useFormatters", () => ({ useFormatters: () => ({ formatDate: String }) }));

test("a range that ends in the current year and starts before it names both years", () => {
  const year = new Date().getFullYear();
  const formatRange = renderHook(useDateRangeFormatter).result.current;

  const text = formatRange({ fromDate: `${year - 1}-02-01`, toDate: `${year}-01-09` });

  expect(text).toBe(`Feb 1, ${year - 1} – Jan 9, ${year}`);
});
