import { startCall, startEmail, startText } from "@/components/customers/contactLinks";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function PhoneRow({ phone }: { phone: string }) {
  const { formatPhone } = useFormatters();
  const buttons = (
    <Row gap="sm">
      <IconButton
        icon="chatbubble-outline"
        label={t("customers.text")}
        variant="tinted"
        onPress={() => startText(phone)}
      />
      <IconButton icon="call-outline" label={t("customers.call")} variant="tinted" onPress={() => startCall(phone)} />
    </Row>
  );
  return <ListRow title={formatPhone(phone)} titleVariant="body" trailing={buttons} />;
}

export function EmailRow({ email }: { email: string }) {
  const button = (
    <IconButton
      icon="mail-outline"
      label={t("customers.sendEmail")}
      variant="tinted"
      onPress={() => startEmail(email)}
    />
  );
  return <ListRow title={email} titleVariant="body" trailing={button} />;
}
