import { useLocalSearchParams } from "expo-router";

import { BookingScreen } from "@/components/bookings/BookingScreen";

export default function BookingRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <BookingScreen bookingId={bookingId} />;
}
