import { router } from "expo-router";

import { DateTimePrompt } from "@/components/forms/DateTimePrompt";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { openNewJobOn } from "@/components/schedule/openNewJob";
import type { SelectionProps } from "@/components/schedule/selection";
import { SearchButton } from "@/components/search/SearchButton";
import { IconButton } from "@/components/ui/IconButton";
import { OverflowMenu } from "@/components/ui/Menu";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount, useHasPermission } from "@/lib/queries/account";

export function ScheduleActions({ selection, onSelect }: SelectionProps) {
  const { timeZone } = useAccount().business;
  const { hasSidebar } = useLayout();
  const canDispatch = useHasPermission("dispatch_jobs");
  const datePrompt = useDisclosure();
  const isMapShown = selection.view === "map";

  function openDayMove() {
    const assigneeId = selection.view === "day" ? null : selection.assigneeId;
    router.push({ pathname: "/jobs/move-day", params: { date: selection.date, assigneeId } });
  }

  return (
    <>
      {hasSidebar ? (
        <>
          <SearchButton />
          <NotificationBell />
        </>
      ) : (
        <IconButton
          icon={isMapShown ? "map" : "map-outline"}
          label={t(isMapShown ? "schedule.hideMap" : "schedule.showMap")}
          onPress={() => onSelect({ view: isMapShown ? "day" : "map" })}
        />
      )}
      {canDispatch && (
        <IconButton icon="add" label={t("jobForm.new")} onPress={() => openNewJobOn(selection, timeZone)} />
      )}
      <OverflowMenu
        title={t("navigation.schedule")}
        items={[
          { label: t("schedule.goToDate"), icon: "calendar-outline", onPress: datePrompt.open },
          canDispatch && {
            label: t("schedule.moveDay.title"),
            description: t("schedule.moveDay.description"),
            icon: "arrow-redo-outline",
            needsConnection: true,
            onPress: openDayMove,
          },
          { label: t("schedule.allJobs"), icon: "construct-outline", onPress: () => router.push("/jobs") },
        ]}
      />
      {datePrompt.isOpen && (
        <DateTimePrompt
          title={t("schedule.goToDate")}
          mode="date"
          value={selection.date}
          onPick={(date) => onSelect({ date })}
          onClose={datePrompt.close}
        />
      )}
    </>
  );
}
