import { router } from "expo-router";

import { AcceptSheet } from "@/components/bookings/AcceptSheet";
import { BookingContent } from "@/components/bookings/BookingContent";
import { DeclineSheet } from "@/components/bookings/DeclineSheet";
import { Button } from "@/components/ui/Button";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { BookingDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useBookingQuery } from "@/lib/queries/bookings";
import { useJobQuery } from "@/lib/queries/jobs";

function AnswerBar({ booking }: { booking: BookingDetail }) {
  const acceptSheet = useDisclosure();
  const declineSheet = useDisclosure();
  return (
    <>
      <ActionBar>
        <Button fill label={t("bookings.decline.action")} needsConnection onPress={declineSheet.open} />
        <Button
          fill
          label={t("bookings.accept.action")}
          icon="checkmark"
          variant="primary"
          needsConnection
          onPress={acceptSheet.open}
        />
      </ActionBar>
      {acceptSheet.isOpen && <AcceptSheet booking={booking} onClose={acceptSheet.close} />}
      {declineSheet.isOpen && <DeclineSheet booking={booking} onClose={declineSheet.close} />}
    </>
  );
}

function CreatedJobBar({ jobId }: { jobId: string }) {
  const { data: job } = useJobQuery(jobId);
  return (
    <ActionBar>
      <Button fill label={t("bookings.openJob")} onPress={() => router.push(`/jobs/${jobId}`)} />
      {job?.status === "unscheduled" && (
        <Button
          fill
          label={t("bookings.schedule")}
          icon="calendar-outline"
          variant="primary"
          onPress={() => router.push(`/jobs/${jobId}/edit`)}
        />
      )}
    </ActionBar>
  );
}

function renderFooter(booking: BookingDetail) {
  if (booking.status === "new") return <AnswerBar booking={booking} />;
  return booking.jobId ? <CreatedJobBar jobId={booking.jobId} /> : null;
}

export function BookingScreen({ bookingId }: { bookingId: string }) {
  const bookingQuery = useBookingQuery(bookingId);
  return (
    <QueryScreen title={t("bookings.request")} query={bookingQuery}>
      {(booking) => (
        <Screen title={t("bookings.request")} footer={renderFooter(booking)}>
          <ScrollContent query={bookingQuery}>
            <BookingContent booking={booking} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
