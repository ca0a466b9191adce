import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormSheet } from "@/components/forms/FormSheet";
import { OptionSheet } from "@/components/forms/OptionSheet";
import { useDateRangeFormatter } from "@/components/reports/useDateRangeFormatter";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { ReportPreset } from "@/lib/api/schema.generated";
import type { DateRange } from "@/lib/domain/dates";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import type { ReportPeriod } from "@/lib/queries/reports";

type PeriodName = ReportPreset | "custom";

const PERIOD_NAMES: PeriodName[] = [
  "this_week",
  "last_5_weeks",
  "this_month",
  "last_month",
  "this_quarter",
  "last_quarter",
  "this_year",
  "last_year",
  "custom",
];
const PERIOD_OPTIONS = PERIOD_NAMES.map((value) => ({ value, label: t(`reports.presets.${value}`) }));

const rangeSchema = z
  .object({ fromDate: z.string(t("common.validation.required")), toDate: z.string(t("common.validation.required")) })
  .check(
    z.refine(({ fromDate, toDate }) => fromDate <= toDate, { path: ["toDate"], error: t("reports.endsBeforeStart") }),
  );

interface PeriodPickerProps {
  period: ReportPeriod;
  /** The dates that the server resolved `period` to. Undefined until its report loads. */
  range: DateRange | undefined;
  onChange: (period: ReportPeriod) => void;
}

function CustomRangeSheet({ range, onChange, onClose }: Omit<PeriodPickerProps, "period"> & { onClose: () => void }) {
  const form = useForm<DateRange>({
    resolver: zodResolver(rangeSchema),
    defaultValues: { fromDate: range?.fromDate, toDate: range?.toDate },
  });
  return (
    <FormSheet
      title={t("reports.presets.custom")}
      form={form}
      submitLabel={t("reports.showReport")}
      onSubmit={onChange}
      onClose={onClose}
    >
      <DateTimeField control={form.control} name="fromDate" mode="date" label={t("reports.fromDate")} />
      <DateTimeField control={form.control} name="toDate" mode="date" label={t("reports.toDate")} />
    </FormSheet>
  );
}

export function PeriodPicker({ period, range, onChange }: PeriodPickerProps) {
  const formatRange = useDateRangeFormatter();
  const presetSheet = useDisclosure();
  const customSheet = useDisclosure();
  const periodName = "preset" in period ? period.preset : "custom";

  return (
    <>
      <RowGroup>
        <ListRow
          title={t(`reports.presets.${periodName}`)}
          subtitle={range ? formatRange(range) : " "}
          leading={<Icon name="calendar-outline" color="accent" />}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={presetSheet.open}
        />
      </RowGroup>
      {presetSheet.isOpen && (
        <OptionSheet<PeriodName>
          title={t("reports.period")}
          options={PERIOD_OPTIONS}
          value={periodName}
          onSelect={(name) => (name === "custom" ? customSheet.open() : onChange({ preset: name }))}
          onClose={presetSheet.close}
        />
      )}
      {customSheet.isOpen && <CustomRangeSheet range={range} onChange={onChange} onClose={customSheet.close} />}
    </>
  );
}
