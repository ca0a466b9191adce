import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Avatar } from "@/components/ui/Tile";
import type { CustomerSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";

export function CustomerRow({ customer, ...rowProps }: Partial<ListRowProps> & { customer: CustomerSummary }) {
  const { formatPhone } = useFormatters();
  const subtitle = customer.addresses[0]?.line ?? (customer.phone ? formatPhone(customer.phone) : customer.email);
  return <ListRow title={customer.name} subtitle={subtitle} leading={<Avatar name={customer.name} />} {...rowProps} />;
}
