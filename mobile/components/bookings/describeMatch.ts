import type { BookingMatch } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export function describeMatch({ matchesPhone, matchesEmail }: BookingMatch): string {
  if (matchesPhone && matchesEmail) return t("bookings.matches.both");
  return t(matchesPhone ? "bookings.matches.phone" : "bookings.matches.email");
}
