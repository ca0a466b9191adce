import "@/lib/device/intlPolyfills";

import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { toTimestamp, toWallClock } from "@/lib/domain/dates";

const SERVER_DIRECTORY = join(__dirname, "../../../server");
const PRINT_WALL_CLOCKS_SCRIPT = `
import datetime, json, sys, zoneinfo
import dayrig
instant = datetime.datetime.fromisoformat(sys.argv[1])
names = zoneinfo.available_timezones() - {"Factory"}
print(json.dumps({name: f"{instant.astimezone(zoneinfo.ZoneInfo(name)):%H:%M}" for name in names}))
`;

test.each(["2028-01-15T12:00:00Z", "2028-07-15T12:00:00Z"])(
  "every zone matches the server's tzdata at %s",
  (instant) => {
    const output = execFileSync(".venv/bin/python", ["-c", PRINT_WALL_CLOCKS_SCRIPT, instant], {
      cwd: SERVER_DIRECTORY,
    });
    const expectedTimes = JSON.parse(output);

    const times = Object.keys(expectedTimes).map((timeZone) => [timeZone, toWallClock(instant, timeZone).time]);

    expect(Object.fromEntries(times)).toEqual(expectedTimes);
  },
);

test.each([
  ["UTC", "2028-01-15", "2028-01-15T09:00:00.000Z"],
  ["GMT", "2028-01-15", "2028-01-15T09:00:00.000Z"],
  ["Asia/Calcutta", "2028-01-15", "2028-01-15T03:30:00.000Z"],
  ["America/St_Johns", "2028-01-15", "2028-01-15T12:30:00.000Z"],
  ["America/New_York", "2060-07-15", "2060-07-15T13:00:00.000Z"],
])("09:00 in %s on %s is %s", (timeZone, date, expectedTimestamp) => {
  expect(toTimestamp(date, "09:00", timeZone)).toBe(expectedTimestamp);
});

test("English has a singular and a plural", () => {
  expect([0, 1, 2].map((count) => new Intl.PluralRules("en").select(count))).toEqual(["other", "one", "other"]);
});
