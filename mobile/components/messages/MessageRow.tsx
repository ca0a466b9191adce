import { CHANNEL_ICONS } from "@/components/messages/channelIcons";
import { openComposerIfNeeded } from "@/components/messages/composer";
import { type LoggedMessage, MessageSheet } from "@/components/messages/MessageSheet";
import { describeFailure, describeMessage } from "@/components/messages/messageTexts";
import { ActionRow } from "@/components/ui/ActionRow";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { IconTile } from "@/components/ui/Tile";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useResendMessage } from "@/lib/queries/messages";
import { showToast } from "@/lib/store/toast";

export function MessageRow({ message }: { message: LoggedMessage }) {
  const { id, channel, status, failure, canResend } = message;
  const { formatDateTime } = useFormatters();
  const resendMessage = useResendMessage();
  const { isCompact } = useLayout();
  const sheet = useDisclosure();

  async function resendAndClose() {
    const resentMessage = await resendMessage(id);
    sheet.close();
    if (!(await openComposerIfNeeded({ messages: [resentMessage] }))) showToast(t("messages.resending"));
  }

  return (
    <>
      <ActionRow
        title={describeMessage(message)}
        subtitle={message.recipientName}
        leading={
          !isCompact && (
            <IconTile icon={CHANNEL_ICONS[channel]} tone={status === "failed" ? "danger" : "accent"} size={32} />
          )
        }
        action={canResend && <TextButton label={t("messages.resend")} needsConnection onPress={resendAndClose} />}
        onPress={sheet.open}
      >
        <Text variant="secondary">{formatDateTime(message.createdAt)}</Text>
        {failure && (
          <Text variant="secondary" color="danger">
            {describeFailure(failure, channel)}
          </Text>
        )}
      </ActionRow>
      {sheet.isOpen && <MessageSheet message={message} onResend={resendAndClose} onClose={sheet.close} />}
    </>
  );
}
