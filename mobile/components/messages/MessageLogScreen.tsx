import { router } from "expo-router";

import { MessageRow } from "@/components/messages/MessageRow";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";
import { type MessageFilter, useMessagesQuery } from "@/lib/queries/messages";

export function MessageLogScreen({ customerId, status }: MessageFilter) {
  const messagesQuery = useMessagesQuery({ customerId, status });
  const choices = [
    { value: undefined, label: t("common.all") },
    { value: "failed", label: t("messages.log.failedFilter") },
  ];
  return (
    <Screen title={t("messages.log.title")}>
      <QueryList
        query={messagesQuery}
        header={
          <ChoiceGroup choices={choices} value={status} onChange={(value) => router.setParams({ status: value })} />
        }
        renderRow={(message) => <MessageRow message={message} />}
        emptyState={
          <EmptyState
            icon={status ? "checkmark-done-outline" : "chatbubbles-outline"}
            tone={status ? "success" : "accent"}
            title={t(status ? "messages.log.noFailuresTitle" : "messages.log.emptyTitle")}
            message={t(status ? "messages.log.noFailuresMessage" : "messages.log.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
