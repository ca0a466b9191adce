import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldPair } from "@/components/forms/FieldPair";
import { SelectField } from "@/components/forms/SelectField";
import { SwitchField } from "@/components/forms/SwitchField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { DayMovePreview } from "@/components/schedule/moveDay/DayMovePreview";
import { DayMoveResultScreen } from "@/components/schedule/moveDay/DayMoveResultScreen";
import { useBatchMove } from "@/components/schedule/useBatchMove";
import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { DayMoveResult } from "@/lib/api/schema.generated";
import { addCalendarDays, getToday, isCalendarDate } from "@/lib/domain/dates";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useMembersQuery } from "@/lib/queries/members";
import { useDayMovePreviewQuery, useMoveDay } from "@/lib/queries/schedule";

export function MoveDayScreen({ date, initialAssigneeId }: { date?: string; initialAssigneeId?: string }) {
  const { timeZone } = useAccount().business;
  const members = useMembersQuery().data ?? [];
  const moveDay = useMoveDay();
  const { offerUndo } = useBatchMove();
  const saveWithOverlapCheck = useOverlapConfirmation();
  const [result, setResult] = useState<DayMoveResult>();
  const initialDate = isCalendarDate(date) ? date : getToday(timeZone);
  const { control } = useForm({
    defaultValues: {
      fromDate: initialDate,
      toDate: addCalendarDays(initialDate, 1),
      assigneeId: initialAssigneeId || null,
      notifyCustomers: false,
    },
  });
  const [fromDate, toDate, assigneeId, notifyCustomers] = useWatch({
    control,
    name: ["fromDate", "toDate", "assigneeId", "notifyCustomers"],
  });
  const previewQuery = useDayMovePreviewQuery({ fromDate, toDate, assigneeId });
  const previewJobs = previewQuery.data?.moves.map(({ job }) => job) ?? [];

  /** Undo is offered only if no customer was told the new day. */
  async function saveMove() {
    const savedMove = await saveWithOverlapCheck((confirmOverlap) =>
      moveDay({ fromDate, toDate, assigneeId, notifyCustomers, confirmOverlap }),
    );
    if (!savedMove) return;
    if (notifyCustomers) return setResult(savedMove);
    offerUndo(t("schedule.moveDay.done", { count: savedMove.jobs.length }), previewJobs);
    navigateBack();
  }

  if (result) return <DayMoveResultScreen result={result} />;

  const footer = (
    <ActionBar>
      <Button
        fill
        needsConnection
        label={t("schedule.moveDay.submit", { count: previewJobs.length })}
        variant="primary"
        disabled={previewJobs.length === 0}
        onPress={saveMove}
      />
    </ActionBar>
  );
  return (
    <Screen title={t("schedule.moveDay.title")} footer={footer}>
      <ScrollContent gap="lg">
        <FieldPair>
          <DateTimeField control={control} name="fromDate" mode="date" label={t("schedule.moveDay.fromDate")} />
          <DateTimeField control={control} name="toDate" mode="date" label={t("schedule.moveDay.toDate")} />
        </FieldPair>
        {members.length > 1 && (
          <SelectField
            control={control}
            name="assigneeId"
            label={t("schedule.moveDay.assignee")}
            options={[
              { value: null, label: t("schedule.everyone") },
              ...members.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
        <SwitchField
          control={control}
          name="notifyCustomers"
          label={t("schedule.moveDay.notify")}
          hint={t("schedule.moveDay.notifyHint")}
        />
        {fromDate === toDate ? (
          <Banner tone="warning" message={t("schedule.moveDay.sameDate")} />
        ) : (
          <QueryBoundary query={previewQuery} skeleton={<RowsSkeleton rowCount={3} />}>
            {({ moves }) => <DayMovePreview moves={moves} notifiesCustomers={notifyCustomers} />}
          </QueryBoundary>
        )}
      </ScrollContent>
    </Screen>
  );
}
