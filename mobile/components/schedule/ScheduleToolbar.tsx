import { StyleSheet, View } from "react-native";

import { DayButton } from "@/components/schedule/DayButton";
import { useDragController } from "@/components/schedule/drag/DragContext";
import { shortenName } from "@/components/schedule/labels";
import { listJobs, type SelectionProps, selectWorkdays } from "@/components/schedule/selection";
import type { Workweek } from "@/components/schedule/useScheduleQuery";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { TextButton } from "@/components/ui/TextButton";
import { addCalendarDays, getToday, listWeekDates } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { useNow } from "@/lib/hooks/useNow";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { spacing, wholeRow } from "@/lib/theme/metrics";

// On a phone, the map's toggle is in the header.
const PHONE_VIEWS = ["day", "week", "list"] as const;
const TABLET_VIEWS = [...PHONE_VIEWS, "map"] as const;

type ToolbarProps = SelectionProps & { workweeks: Workweek[] };

function WeekNavigation({ selection, onSelect }: SelectionProps) {
  const { timeZone } = useAccount().business;
  const shiftDate = (dayCount: number) => onSelect({ date: addCalendarDays(selection.date, dayCount) });
  return (
    <Row gap="sm" style={styles.navigation}>
      <IconButton
        icon="chevron-back"
        label={t("schedule.previousWeek")}
        variant="plain"
        onPress={() => shiftDate(-7)}
      />
      <TextButton label={t("common.today")} onPress={() => onSelect({ date: getToday(timeZone) })} />
      <IconButton icon="chevron-forward" label={t("schedule.nextWeek")} variant="plain" onPress={() => shiftDate(7)} />
    </Row>
  );
}

function WeekStrip({ workweeks, selection, onSelect }: ToolbarProps) {
  const { weekStripRef } = useDragController();
  const { isCompact } = useLayout();
  const today = useFormatters().toBusinessDate(useNow());
  return (
    <View
      ref={weekStripRef}
      role="radiogroup"
      testID="week-strip"
      style={[styles.strip, isCompact && styles.compactStrip]}
    >
      {listWeekDates(selection.date).map((date) => (
        <DayButton
          key={date}
          date={date}
          isToday={date === today}
          isSelected={date === selection.date}
          jobCount={listJobs(selectWorkdays(workweeks, { ...selection, date })).length}
          onPress={() => onSelect({ date })}
        />
      ))}
    </View>
  );
}

function AssigneeFilter({ workweeks, selection, onSelect }: ToolbarProps) {
  const names = workweeks.map(({ assignee }) => assignee.name);
  const choices = workweeks.map(({ assignee: { id, name, isActive } }) => ({
    value: id,
    label: isActive ? shortenName(name, names) : name,
  }));
  return (
    <ChoiceGroup
      layout="scroll"
      choices={[{ value: null, label: t("schedule.everyone") }, ...choices]}
      value={choices.find(({ value }) => value === selection.assigneeId)?.value ?? null}
      onChange={(assigneeId) => onSelect({ assigneeId })}
    />
  );
}

export function ScheduleToolbar(props: ToolbarProps) {
  const { workweeks, selection, onSelect } = props;
  const { hasSidebar, hasLargeText } = useLayout();
  const views = hasSidebar ? TABLET_VIEWS : PHONE_VIEWS;
  return (
    <Column gap="sm" style={styles.toolbar}>
      <Row justify={hasLargeText ? "center" : "space-between"} wrap={hasLargeText}>
        <Column style={hasLargeText ? wholeRow : styles.views}>
          <ChoiceGroup
            choices={views.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
            value={selection.view}
            onChange={(view) => onSelect({ view })}
          />
        </Column>
        <WeekNavigation {...props} />
      </Row>
      {selection.view !== "week" && <WeekStrip {...props} />}
      {selection.view !== "day" && workweeks.length > 1 && <AssigneeFilter {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { overflow: "hidden", paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  views: { flex: 1, maxWidth: 400 },
  navigation: { marginRight: -spacing.md },
  strip: { flexDirection: "row" },
  // Leaves seven days of 44 points on a 320-point screen.
  compactStrip: { marginHorizontal: -10 },
});
