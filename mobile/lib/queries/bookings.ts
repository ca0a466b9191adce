import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import type {
  BookingAcceptInput,
  BookingDeclineInput,
  BookingLinkInput,
  BookingStatus,
} from "@/lib/api/schema.generated";
import { useHasPermission } from "@/lib/queries/account";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

const bookingKeys = {
  list: (status: BookingStatus) => ["bookings", "list", status],
  detail: ({ id }: { id: string }) => ["bookings", "detail", id],
  count: ["bookings", "count"],
  link: ["bookings", "link"],
};

export function useBookingsQuery(status: BookingStatus) {
  return usePagedQuery(bookingKeys.list(status), (page) => api.get("/bookings", { query: { ...page, status } }));
}

export function useBookingQuery(id: string) {
  return useQuery({ queryKey: bookingKeys.detail({ id }), queryFn: () => api.get("/bookings/{id}", { id }) });
}

/** `count` is 0 until it loads, and for a member who may not open bookings. */
export function useNewBookingCount() {
  const isPermitted = useHasPermission("manage_bookings");
  const { data } = useQuery({
    queryKey: bookingKeys.count,
    queryFn: () => api.get("/bookings/count"),
    enabled: isPermitted,
    meta: { tables: ["booking_requests"] },
  });
  return isPermitted && data ? data : { count: 0, oldestCreatedAt: null };
}

export function useAcceptBooking(id: string) {
  return useApiWrite(
    (body: BookingAcceptInput, idempotencyKey) => api.post("/bookings/{id}/accept", { id, body, idempotencyKey }),
    bookingKeys.detail,
  );
}

export function useDeclineBooking(id: string) {
  return useApiWrite(async (body: BookingDeclineInput, idempotencyKey) => {
    const result = await api.post("/bookings/{id}/decline", { id, body, idempotencyKey });
    queryClient.setQueryData(bookingKeys.detail({ id }), result.booking);
    return result;
  });
}

export function useBookingLinkQuery() {
  return useQuery({ queryKey: bookingKeys.link, queryFn: () => api.get("/booking-link") });
}

export function useUpdateBookingLink() {
  return useApiWrite(
    (body: BookingLinkInput, idempotencyKey) => api.put("/booking-link", { body, idempotencyKey }),
    () => bookingKeys.link,
  );
}
