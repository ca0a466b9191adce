import { GuardedStack } from "@/components/navigation/GuardedStack";

export default function BookingsStack() {
  return <GuardedStack permission="manage_bookings" />;
}
