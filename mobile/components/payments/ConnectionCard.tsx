import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { requiredText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { requestConfirmation } from "@/lib/store/confirmation";

// `fieldName` is the field under which the server reports a rejected id.
const SERVICES = {
  cards: { icon: "card-outline", fieldName: "paymentAccountId" },
  accounting: { icon: "calculator-outline", fieldName: "realmId" },
} as const;

interface ConnectionProps {
  service: keyof typeof SERVICES;
  /** An `accountId` of null disconnects. */
  onChange: (accountId: string | null) => Promise<unknown>;
}

function ConnectSheet({ service, onChange, onClose }: ConnectionProps & { onClose: () => void }) {
  const { fieldName } = SERVICES[service];
  const form = useForm({
    resolver: zodResolver(z.record(z.enum([fieldName]), requiredText)),
    defaultValues: { [fieldName]: "" },
  });
  return (
    <FormSheet
      title={t(`payments.connections.${service}.name`)}
      form={form}
      submitLabel={t("payments.connections.connect")}
      needsConnection
      onSubmit={(values) => onChange(values[fieldName])}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name={fieldName}
        label={t(`payments.connections.${service}.idLabel`)}
        hint={t(`payments.connections.${service}.idHint`)}
        inputProps={{ autoFocus: true, autoCapitalize: "none", autoCorrect: false }}
      />
    </FormSheet>
  );
}

/** Shows, connects and disconnects the business's account with an outside service. */
export function ConnectionCard({ service, accountId, onChange }: ConnectionProps & { accountId: string | null }) {
  const connectSheet = useDisclosure();

  async function confirmDisconnection() {
    const isConfirmed = await requestConfirmation({
      title: t(`payments.connections.${service}.disconnectTitle`),
      message: t(`payments.connections.${service}.disconnectMessage`),
      confirmLabel: t("payments.connections.disconnect"),
      isDestructive: true,
    });
    if (isConfirmed) await onChange(null);
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={SERVICES[service].icon} tone={accountId ? "success" : "neutral"} />
        <Column fill>
          <Text variant="heading">{t(`payments.connections.${service}.name`)}</Text>
          <Text variant="label" color={accountId ? "success" : "secondaryText"}>
            {joinDetails(
              t(accountId ? "payments.connections.connected" : "payments.connections.notConnected"),
              accountId,
            )}
          </Text>
        </Column>
      </Row>
      <Text color="secondaryText">{t(`payments.connections.${service}.description`)}</Text>
      <Button
        label={t(accountId ? "payments.connections.disconnect" : "payments.connections.connect")}
        needsConnection
        onPress={accountId ? confirmDisconnection : connectSheet.open}
      />
      {connectSheet.isOpen && <ConnectSheet service={service} onChange={onChange} onClose={connectSheet.close} />}
    </Card>
  );
}
