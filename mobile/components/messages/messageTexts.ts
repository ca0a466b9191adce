import type { Channel, MessageDetail, MessageFailure } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

/** Such as "Invoice sent by text". */
export function describeMessage({ event, channel, status }: MessageDetail): string {
  const subject = t(`messages.subjects.${channel === "push" || event === null ? "staff" : event}`);
  return t(`messages.statuses.${status}`, { subject, channel: t(`messages.channels.${channel}`) });
}

export function describeFailure(failure: MessageFailure, channel: Channel): string {
  return t(`messages.failures.${failure}`, { address: t(`messages.addresses.${channel}`) });
}

export function useRecipientFormatter(): (message: MessageDetail) => string {
  const { formatPhone } = useFormatters();
  return ({ channel, to }) => (channel === "sms" ? formatPhone(to) : to);
}
