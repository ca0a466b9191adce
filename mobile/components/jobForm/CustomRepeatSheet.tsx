import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import {
  createCustomRepeatSchema,
  ENDINGS,
  getMonthlyRulesByDay,
  toCustomRepeatValues,
  toCustomRule,
} from "@/components/jobForm/customRepeatForm";
import { WeekdaysField } from "@/components/jobForm/WeekdaysField";
import type { CalendarDate } from "@/lib/domain/dates";
import type { RecurrenceRule } from "@/lib/domain/recurrence";
import { t } from "@/lib/i18n";

interface CustomRepeatSheetProps {
  rule: RecurrenceRule;
  jobDate: CalendarDate;
  onSubmit: (rule: RecurrenceRule) => void;
  onClose: () => void;
}

export function CustomRepeatSheet({ rule, jobDate, onSubmit, onClose }: CustomRepeatSheetProps) {
  const form = useForm({
    resolver: zodResolver(createCustomRepeatSchema(jobDate)),
    defaultValues: toCustomRepeatValues(rule, jobDate),
  });
  const { control } = form;
  const [isWeekly, ending] = useWatch({ control, name: ["isWeekly", "ending"] });
  const monthDays = [...getMonthlyRulesByDay(rule, jobDate).keys()];

  return (
    <FormSheet
      title={t("jobForm.repeat.customTitle")}
      form={form}
      onSubmit={(values) => onSubmit(toCustomRule(values, rule, jobDate))}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="isWeekly"
        layout="segmented"
        label={t("jobForm.repeat.label")}
        choices={[
          { value: true, label: t("jobForm.repeat.weekly") },
          { value: false, label: t("jobForm.repeat.monthly") },
        ]}
      />
      <TextField
        control={control}
        name="interval"
        kind="integer"
        label={t(isWeekly ? "jobForm.repeat.weekInterval" : "jobForm.repeat.monthInterval")}
      />
      {isWeekly ? (
        <WeekdaysField control={control} />
      ) : (
        <ChoiceField
          control={control}
          name="monthDay"
          label={t("jobForm.repeat.on")}
          choices={monthDays.map((day) => ({ value: day, label: t("jobForm.rule.monthDay", { day }) }))}
        />
      )}
      <ChoiceField
        control={control}
        name="ending"
        layout="segmented"
        label={t("jobForm.repeat.ends")}
        choices={ENDINGS.map((value) => ({ value, label: t(`jobForm.repeat.endings.${value}`) }))}
      />
      {ending === "date" && (
        <DateTimeField control={control} name="untilDate" mode="date" label={t("jobForm.repeat.untilDate")} />
      )}
      {ending === "count" && (
        <TextField
          control={control}
          name="occurrenceCount"
          kind="integer"
          label={t("jobForm.repeat.occurrenceCount")}
          hint={t("jobForm.repeat.occurrenceCountHint")}
        />
      )}
    </FormSheet>
  );
}
