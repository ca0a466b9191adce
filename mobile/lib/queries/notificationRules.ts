import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import type { NotificationRuleDetail, NotificationRuleInput } from "@/lib/api/schema.generated";
import { useApiWrite } from "@/lib/queries/useApiWrite";

const ruleKeys = {
  list: ["notificationRules"],
  preview: (id: string, template: string) => ["messagePreview", id, template],
};

export function useNotificationRulesQuery() {
  return useQuery({ queryKey: ruleKeys.list, queryFn: async () => (await api.get("/notification-rules")).items });
}

export function useMessagePreviewQuery(id: string, template: string) {
  return useQuery({
    queryKey: ruleKeys.preview(id, template),
    queryFn: () => api.post("/notification-rules/{id}/preview", { id, body: { template } }),
    placeholderData: keepPreviousData,
    enabled: template !== "",
    staleTime: "static",
    gcTime: 0,
  });
}

export function useUpdateNotificationRule(id: string) {
  return useApiWrite(async (body: NotificationRuleInput, idempotencyKey) => {
    const updatedRule = await api.patch("/notification-rules/{id}", { id, body, idempotencyKey });
    queryClient.setQueryData<NotificationRuleDetail[]>(ruleKeys.list, (rules) =>
      rules?.map((rule) => (rule.id === id ? updatedRule : rule)),
    );
  });
}
