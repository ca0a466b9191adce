import { addCalendarDays, getToday } from "@/lib/domain/dates";
import { getEnclosingRegion, getPinCoordinates, type Region } from "@/lib/domain/geo";
import { useAccount } from "@/lib/queries/account";
import { useJobRangeQuery } from "@/lib/queries/jobs";

const WORLD_REGION: Region = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

/** The area of the coming week's pinned jobs, or the world if there are none. */
export function useServiceRegion(): Region {
  const today = getToday(useAccount().business.timeZone);
  const { data: jobs = [] } = useJobRangeQuery({ fromDate: today, toDate: addCalendarDays(today, 6) });
  return getEnclosingRegion(jobs.map((job) => getPinCoordinates(job.address))) ?? WORLD_REGION;
}
