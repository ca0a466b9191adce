import { useController, useWatch } from "react-hook-form";

import { FieldFrame, PickerButton } from "@/components/forms/FieldFrame";
import { OptionSheet } from "@/components/forms/OptionSheet";
import { CustomRepeatSheet } from "@/components/jobForm/CustomRepeatSheet";
import { describeRecurrence } from "@/components/jobForm/describeRecurrence";
import { type JobControl, resolveRule } from "@/components/jobForm/jobForm";
import { createRule, listPresetRules, type RecurrenceRule } from "@/lib/domain/recurrence";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

/** The options' values are indexes of presets, and this is what `findIndex` gives for any other rule. */
const CUSTOM_INDEX = -1;

interface RepeatFieldProps {
  control: JobControl;
  /** A job that already repeats is stopped from its menu, so the field then has no "Doesn't repeat". */
  isRequired?: boolean;
  isInitiallyOpen?: boolean;
}

function describeRule(rule: RecurrenceRule | null): string {
  return rule ? describeRecurrence(rule) : t("jobForm.repeat.never");
}

export function RepeatField({ control, isRequired, isInitiallyOpen }: RepeatFieldProps) {
  const { field } = useController({ control, name: "repeat" });
  const [date, isScheduled, appliesToSeries] = useWatch({ control, name: ["date", "isScheduled", "appliesToSeries"] });
  const presetSheet = useDisclosure(isInitiallyOpen);
  const customSheet = useDisclosure();
  if (!isScheduled || !appliesToSeries) return null;

  const label = t("jobForm.repeat.label");
  const rule = resolveRule(field.value, date);
  const presets = isRequired ? listPresetRules(date) : [null, ...listPresetRules(date)];

  function setRule(newRule: RecurrenceRule | null) {
    field.onChange(newRule && { rule: newRule, anchorDate: date });
  }

  return (
    <FieldFrame label={label}>
      <PickerButton label={label} valueText={describeRule(rule)} icon="repeat-outline" onPress={presetSheet.open} />
      {presetSheet.isOpen && (
        <OptionSheet
          title={label}
          options={[
            ...presets.map((preset, index) => ({ value: index, label: describeRule(preset) })),
            { value: CUSTOM_INDEX, label: t("jobForm.repeat.custom"), description: t("jobForm.repeat.customHint") },
          ]}
          value={presets.findIndex((preset) => describeRule(preset) === describeRule(rule))}
          onSelect={(index) => (index === CUSTOM_INDEX ? customSheet.open() : setRule(presets[index] ?? null))}
          onClose={presetSheet.close}
        />
      )}
      {customSheet.isOpen && (
        <CustomRepeatSheet
          rule={rule ?? createRule(date, "weekly")}
          jobDate={date}
          onSubmit={setRule}
          onClose={customSheet.close}
        />
      )}
    </FieldFrame>
  );
}
