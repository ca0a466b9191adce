import { BookingListScreen } from "@/components/bookings/BookingListScreen";
import { BookingScreen } from "@/components/bookings/BookingScreen";
import { SplitView } from "@/components/navigation/SplitView";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";

export default function BookingsRoute() {
  return (
    <SplitView<string>
      getPath={(bookingId) => `/bookings/${bookingId}`}
      renderList={(selection) => <BookingListScreen {...selection} />}
      renderDetail={(bookingId) => <BookingScreen bookingId={bookingId} />}
      emptyDetail={
        <EmptyState
          icon="mail-outline"
          tone="neutral"
          title={t("bookings.chooseTitle")}
          message={t("bookings.chooseMessage")}
        />
      }
    />
  );
}
