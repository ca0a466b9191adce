import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldPair } from "@/components/forms/FieldPair";
import { SelectField } from "@/components/forms/SelectField";
import type { JobControl } from "@/components/jobForm/jobForm";
import { t } from "@/lib/i18n";
import { formatDuration } from "@/lib/i18n/formatters";
import { useMembersQuery } from "@/lib/queries/members";

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720, 1440];

interface JobFieldProps {
  control: JobControl;
}

export function DurationField({ control }: JobFieldProps) {
  const durationMin = useWatch({ control, name: "durationMin" });
  const durations = [...new Set([...DURATIONS_MIN, durationMin])].sort((first, second) => first - second);
  const options = durations.map((value) => ({ value, label: formatDuration(value) }));
  return <SelectField control={control} name="durationMin" label={t("jobForm.fields.duration")} options={options} />;
}

export function SlotFields({ control }: JobFieldProps) {
  const isScheduled = useWatch({ control, name: "isScheduled" });
  const members = useMembersQuery().data ?? [];
  return (
    <>
      <ChoiceField
        control={control}
        name="isScheduled"
        layout="segmented"
        label={t("jobForm.fields.when")}
        choices={[
          { value: true, label: t("jobForm.fields.pickTime") },
          { value: false, label: t("jobForm.fields.later") },
        ]}
      />
      {isScheduled && (
        <FieldPair>
          <DateTimeField control={control} name="date" mode="date" label={t("jobForm.fields.date")} />
          <DateTimeField control={control} name="time" mode="time" label={t("jobForm.fields.time")} />
        </FieldPair>
      )}
      <FieldPair>
        <DurationField control={control} />
        {isScheduled && members.length > 1 && (
          <SelectField
            control={control}
            name="assigneeId"
            label={t("jobForm.fields.assignee")}
            options={members.map(({ id, name, role }) => ({
              value: id,
              label: name,
              description: t(`statuses.role.${role}`),
            }))}
          />
        )}
      </FieldPair>
    </>
  );
}
