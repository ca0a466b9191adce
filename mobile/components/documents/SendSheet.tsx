import { router } from "expo-router";

import { openComposerIfNeeded } from "@/components/messages/composer";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { IconTile } from "@/components/ui/Tile";
import type { CustomerContact, MessageDetail, SendInput } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useCustomerQuery } from "@/lib/queries/customers";
import type { PrintableKind } from "@/lib/queries/documents";
import { showToast } from "@/lib/store/toast";

interface SendSheetProps {
  kind: PrintableKind;
  customer: CustomerContact;
  onSend: (send: SendInput) => Promise<{ messages: MessageDetail[] }>;
  onClose: () => void;
}

export function SendSheet({ kind, customer, onSend, onClose }: SendSheetProps) {
  const { formatPhone } = useFormatters();
  const canEditCustomer = useHasPermission("manage_customers");
  // An editor's copy of the customer misses contact details that were added since it opened.
  const { phone, email } = useCustomerQuery(customer.id).data ?? customer;

  async function sendBy(channel: SendInput["channel"]) {
    const record = await onSend({ channel });
    onClose();
    if (!(await openComposerIfNeeded(record))) showToast(t(`documents.${kind}.sent`));
  }

  function editCustomer() {
    onClose();
    router.push(`/customers/${customer.id}/edit`);
  }

  return (
    <Sheet title={t(`documents.${kind}.send`)} layout="rows" onClose={onClose}>
      <ListRow
        title={t("documents.byText")}
        subtitle={phone ? formatPhone(phone) : t("documents.noPhone")}
        leading={<IconTile icon="chatbubble-outline" tone={phone ? "accent" : "neutral"} />}
        disabled={!phone}
        needsConnection
        onPress={() => sendBy("sms")}
      />
      <ListRow
        title={t("documents.byEmail")}
        subtitle={email ?? t("documents.noEmail")}
        leading={<IconTile icon="mail-outline" tone={email ? "accent" : "neutral"} />}
        disabled={!email}
        needsConnection
        onPress={() => sendBy("email")}
      />
      {canEditCustomer && !(phone && email) && (
        <ListRow
          title={t("documents.addContact")}
          leading={<IconTile icon="person-add-outline" />}
          hasChevron
          onPress={editCustomer}
        />
      )}
    </Sheet>
  );
}
