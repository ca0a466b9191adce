import { MessageRow } from "@/components/messages/MessageRow";
import { RowGroup } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import type { MessageDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export function JobMessages({ messages }: { messages: MessageDetail[] }) {
  if (messages.length === 0) return null;
  return (
    <Section title={t("jobs.messages")}>
      <RowGroup>
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </RowGroup>
    </Section>
  );
}
