import { formatAge } from "@/components/bookings/formatAge";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Avatar } from "@/components/ui/Tile";
import type { BookingSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function BookingRow({ booking, ...rowProps }: Partial<ListRowProps> & { booking: BookingSummary }) {
  const { formatDate } = useFormatters();
  const { name, status, serviceText, preferredDate, createdAt } = booking;
  return (
    <ListRow title={name} leading={<Avatar name={name} tone={status === "new" ? "accent" : "neutral"} />} {...rowProps}>
      <Column gap="xs">
        <Text numberOfLines={2}>{serviceText}</Text>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="secondary">{formatAge(createdAt)}</Text>
          {status === "new" && preferredDate ? (
            <Badge label={t("bookings.prefers", { date: formatDate(preferredDate) })} tone="neutral" />
          ) : null}
        </Row>
      </Column>
    </ListRow>
  );
}
