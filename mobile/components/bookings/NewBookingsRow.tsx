import { router } from "expo-router";

import { formatAge } from "@/components/bookings/formatAge";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";
import { t } from "@/lib/i18n";
import { useNewBookingCount } from "@/lib/queries/bookings";

/** Renders nothing unless the member has requests to answer. */
export function NewBookingsRow() {
  const { count, oldestCreatedAt } = useNewBookingCount();
  if (!oldestCreatedAt) return null;
  return (
    <RowGroup>
      <ListRow
        title={t("bookings.newCount", { count })}
        subtitle={t("bookings.oldest", { count, age: formatAge(oldestCreatedAt) })}
        leading={<IconTile icon="mail-unread-outline" />}
        hasChevron
        onPress={() => router.push("/bookings")}
      />
    </RowGroup>
  );
}
