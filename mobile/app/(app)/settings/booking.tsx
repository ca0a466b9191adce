export { BookingSettingsScreen as default } from "@/components/bookings/BookingSettingsScreen";
