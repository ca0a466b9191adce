import { router } from "expo-router";

import { describeMatch } from "@/components/bookings/describeMatch";
import { formatAge } from "@/components/bookings/formatAge";
import { AddressRow } from "@/components/customers/AddressRow";
import { EmailRow, PhoneRow } from "@/components/customers/ContactRows";
import { CustomerRow } from "@/components/customers/CustomerRow";
import { JobRow } from "@/components/jobs/JobRow";
import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/Card";
import { ListRow, ValueRow } from "@/components/ui/ListRow";
import { NotesSection } from "@/components/ui/NotesSection";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import type { BookingDetail, BookingStatus } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useJobQuery } from "@/lib/queries/jobs";
import type { Tone } from "@/lib/theme/colors";

const BOOKING_TONES: Record<BookingStatus, Tone> = { new: "info", accepted: "success", declined: "danger" };

function CreatedJobSection({ jobId }: { jobId: string }) {
  return (
    <Section title={t("bookings.job")}>
      <QueryBoundary query={useJobQuery(jobId)} skeleton={<RowsSkeleton rowCount={1} />}>
        {(job) => (
          <RowGroup>
            <JobRow job={job} />
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}

export function BookingContent({ booking }: { booking: BookingDetail }) {
  const { formatDay } = useFormatters();
  const { status, email, address, preferredDate, matches, jobId } = booking;

  return (
    <>
      <SummaryPanel
        label={formatAge(booking.createdAt)}
        badge={<Badge label={t(`bookings.statuses.${status}`)} tone={BOOKING_TONES[status]} />}
      >
        <Text variant="title" color="onPanel">
          {booking.name}
        </Text>
      </SummaryPanel>
      {jobId ? <CreatedJobSection jobId={jobId} /> : null}
      <Section title={t("bookings.details")}>
        <RowGroup>
          <ListRow title={booking.serviceText} titleVariant="body" />
          <ValueRow
            title={t("bookings.preferredDate")}
            value={preferredDate ? formatDay(preferredDate) : t("bookings.anyDay")}
          />
        </RowGroup>
      </Section>
      <Section title={t("customers.contact")}>
        <RowGroup>
          <PhoneRow phone={booking.phone} />
          {email ? <EmailRow email={email} /> : null}
          <AddressRow address={{ line: address, accessNotes: "" }} />
        </RowGroup>
      </Section>
      {matches.length > 0 && (
        <Section title={t("bookings.knownCustomer")}>
          <RowGroup>
            {matches.map((match) => (
              <CustomerRow
                key={match.customer.id}
                customer={match.customer}
                subtitle={describeMatch(match)}
                hasChevron
                onPress={() => router.push(`/customers/${match.customer.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <NotesSection title={t("bookings.decline.reply")} text={booking.declineMessage} />
    </>
  );
}
