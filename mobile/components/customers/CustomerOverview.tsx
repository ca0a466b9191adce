import { AddressRow } from "@/components/customers/AddressRow";
import { EmailRow, PhoneRow } from "@/components/customers/ContactRows";
import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/Card";
import { NotesSection } from "@/components/ui/NotesSection";
import { Section } from "@/components/ui/Section";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { CustomerDetail, CustomerSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function CustomerOverview({ customer }: { customer: CustomerDetail | CustomerSummary }) {
  const { formatMoney } = useFormatters();
  const { phone, email, addresses, notes } = customer;

  return (
    <>
      {"balanceMinor" in customer && (
        <SummaryPanel
          label={t("customers.balance")}
          amount={formatMoney(customer.balanceMinor)}
          detail={t("customers.openInvoices", { count: customer.openInvoiceCount })}
        />
      )}
      {customer.messagesOptedOut && (
        <Banner tone="neutral" icon="notifications-off-outline" message={t("customers.optedOut")} />
      )}
      {phone || email || addresses.length > 0 ? (
        <Section title={t("customers.contact")}>
          <RowGroup>
            {phone ? <PhoneRow phone={phone} /> : null}
            {email ? <EmailRow email={email} /> : null}
            {addresses.map((address) => (
              <AddressRow key={address.id} address={address} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      <NotesSection title={t("customers.fields.notes")} text={notes} />
    </>
  );
}
