import { AddressRow } from "@/components/customers/AddressRow";
import { startCall, startEmail, startText } from "@/components/customers/contactLinks";
import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { NotesSection } from "@/components/ui/NotesSection";
import { Section } from "@/components/ui/Section";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { CustomerDetail, CustomerSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function CustomerOverview({ customer }: { customer: CustomerDetail | CustomerSummary }) {
  const { formatMoney, formatPhone } = useFormatters();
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
            {phone ? (
              <ListRow
                title={formatPhone(phone)}
                titleVariant="body"
                trailing={
                  <Row gap="sm">
                    <IconButton
                      icon="chatbubble-outline"
                      label={t("customers.text")}
                      variant="tinted"
                      onPress={() => startText(phone)}
                    />
                    <IconButton
                      icon="call-outline"
                      label={t("customers.call")}
                      variant="tinted"
                      onPress={() => startCall(phone)}
                    />
                  </Row>
                }
              />
            ) : null}
            {email ? (
              <ListRow
                title={email}
                titleVariant="body"
                trailing={
                  <IconButton
                    icon="mail-outline"
                    label={t("customers.sendEmail")}
                    variant="tinted"
                    onPress={() => startEmail(email)}
                  />
                }
              />
            ) : null}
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
