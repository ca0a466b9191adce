import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";
import * as z from "zod/mini";

import { FormScreen } from "@/components/forms/FormScreen";
import { requiredText } from "@/components/forms/schemas";
import { TemplateField } from "@/components/messages/TemplateField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { MessageMockup } from "@/components/notificationRules/MessageMockup";
import { Banner } from "@/components/ui/Banner";
import { NotFoundState } from "@/components/ui/ErrorStates";
import { QueryFallback } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import type { NotificationRuleDetail, NotificationRuleInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { describeError } from "@/lib/i18n/errors";
import {
  useMessagePreviewQuery,
  useNotificationRulesQuery,
  useUpdateNotificationRule,
} from "@/lib/queries/notificationRules";
import { showToast } from "@/lib/store/toast";

const PREVIEW_DEBOUNCE_MS = 300;
const templateSchema = z.object({ template: requiredText });

function TemplatePreview({ rule, template }: { rule: NotificationRuleDetail; template: string }) {
  const [debouncedTemplate] = useDebounce(template.trim(), PREVIEW_DEBOUNCE_MS);
  const { data: preview, error, isPaused } = useMessagePreviewQuery(rule.id, debouncedTemplate);

  if (!debouncedTemplate) return <Text color="secondaryText">{t("settings.rules.previewEmpty")}</Text>;
  if (isPaused) return <Banner tone="neutral" icon="cloud-offline-outline" message={t("common.needsConnection")} />;
  if (error) return <Banner tone="danger" message={describeError(error)} />;
  return preview ? <MessageMockup channel={rule.channel} preview={preview} /> : <RowsSkeleton rowCount={1} />;
}

function TemplateForm({ rule }: { rule: NotificationRuleDetail }) {
  const updateRule = useUpdateNotificationRule(rule.id);
  const form = useForm({ resolver: zodResolver(templateSchema), defaultValues: { template: rule.template } });
  const template = useWatch({ control: form.control, name: "template" });

  function resetTemplate() {
    form.setValue("template", rule.defaultTemplate, { shouldDirty: true, shouldValidate: true });
  }

  async function saveAndClose(input: NotificationRuleInput) {
    await updateRule(input);
    showToast(t("common.saved"));
    navigateBack();
  }

  return (
    <FormScreen title={t(`settings.rules.events.${rule.event}.title`)} form={form} onSubmit={saveAndClose}>
      <TemplateField
        control={form.control}
        name="template"
        label={t(`settings.rules.channels.${rule.channel}`)}
        hint={t("settings.rules.messageHint")}
        labelAction={template !== rule.defaultTemplate && { label: t("settings.rules.reset"), onPress: resetTemplate }}
        placeholders={rule.placeholders}
      />
      <Section title={t("settings.rules.preview")}>
        <TemplatePreview rule={rule} template={template} />
      </Section>
    </FormScreen>
  );
}

export function TemplateScreen({ ruleId }: { ruleId: string }) {
  const rulesQuery = useNotificationRulesQuery();
  const rule = rulesQuery.data?.find(({ id }) => id === ruleId);
  if (rule) return <TemplateForm rule={rule} />;
  return (
    <Screen title={t("settings.rules.message")}>
      {rulesQuery.data ? <NotFoundState /> : <QueryFallback query={rulesQuery} />}
    </Screen>
  );
}
