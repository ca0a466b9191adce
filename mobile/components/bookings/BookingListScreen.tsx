import { router } from "expo-router";
import { useState } from "react";

import { BookingRow } from "@/components/bookings/BookingRow";
import type { ListSelection } from "@/components/navigation/SplitView";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import type { BookingStatus } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useBookingLinkQuery, useBookingsQuery } from "@/lib/queries/bookings";

const STATUSES: BookingStatus[] = ["new", "accepted", "declined"];
const STATUS_CHOICES = STATUSES.map((value) => ({ value, label: t(`bookings.statuses.${value}`) }));

function NoBookings({ status }: { status: BookingStatus }) {
  const { data: link } = useBookingLinkQuery();
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t(`bookings.empty.${status}.title`)}
      message={t(`bookings.empty.${status}.message`)}
    >
      {status === "new" && link && (
        <Button
          label={t("bookings.shareLink")}
          icon="share-outline"
          variant="primary"
          onPress={() => getDevice().system.shareText(link.url)}
        />
      )}
    </EmptyState>
  );
}

export function BookingListScreen({ selected, select }: ListSelection<string>) {
  const { hasSidebar } = useLayout();
  const canOpenSettings = useHasPermission("manage_settings");
  const [status, setStatus] = useState<BookingStatus>("new");
  const bookingsQuery = useBookingsQuery(status);

  return (
    <Screen
      title={t("navigation.bookings")}
      isRoot={hasSidebar}
      actions={
        canOpenSettings && (
          <IconButton
            icon="qr-code-outline"
            label={t("bookings.settings.title")}
            onPress={() => router.push("/settings/booking")}
          />
        )
      }
    >
      <QueryList
        query={bookingsQuery}
        header={<ChoiceGroup choices={STATUS_CHOICES} value={status} onChange={setStatus} />}
        emptyState={<NoBookings status={status} />}
        renderRow={(booking) => (
          <BookingRow booking={booking} isSelected={booking.id === selected} onPress={() => select(booking.id)} />
        )}
      />
    </Screen>
  );
}
